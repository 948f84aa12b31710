import type en from '../en/auth';

export default {
  tagline: 'Ofertas y pedidos en directo, entre compradores y proveedores.',
  arrival: {
    invitation: 'Ha recibido una invitación. Inicie sesión con la dirección a la que se envió.',
    companyLink:
      'Inicie sesión para trabajar con la empresa que compartió este enlace. Si aún no tiene cuenta, basta con su correo.',
  },
  email: 'Correo electrónico',
  emailHint: 'Le enviamos un código por correo. No hay contraseña.',
  code: 'Código',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  codeSent: 'Hemos enviado un código a {{email}}. Es válido durante 10 minutos.',
  mailNotSent: 'Este servidor no envía correo. El código para {{email}} está en su terminal y en su carpeta outbox.',
  resend: 'Enviar un código nuevo',
  resent: 'Un código nuevo está en camino.',
  otherEmail: 'Usar otra dirección',
  offline: 'No se puede iniciar sesión sin conexión',
  accountFailed: 'No se ha podido cargar su cuenta',
  signedInAs: 'Sesión iniciada como {{email}}',
  demo: {
    title: 'Demostración',
    hint: 'Las empresas y los precios son inventados y no se guarda nada.',
    buyer: 'Probar como comprador',
    supplier: 'Probar como proveedor',
    newcomer: 'Probar como usuario nuevo',
  },
} satisfies typeof en;
