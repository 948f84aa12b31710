import type en from '../en/offers';

export default {
  "home": {
    "lists": "Listas",
    "offers": "Mis ofertas",
    "orders": "Pedidos recibidos",
    "negotiations": "Negociaciones",
    "tenders": "Licitaciones"
  },
  "search": "Producto, variedad o ref.",
  "all": "Todas",
  "import": "Importar",
  "standing": {
    "live": "Activa",
    "expired": "Caducada",
    "soldOut": "Agotada",
    "paused": "En pausa",
    "draft": "Borrador"
  },
  "classNamed": "Cat. {{name}}",
  "until": "hasta el {{date}}",
  "endsIn": "caduca {{when}}",
  "offline": "Está sin conexión. Lo que ha escrito se queda aquí hasta que pueda guardarlo.",
  "empty": {
    "title": "Aún no hay ofertas",
    "message": "Sus clientes vinculados ven una oferta en cuanto la publica.",
    "create": "Crear una oferta",
    "import": "Importar una tarifa"
  },
  "noMatch": {
    "title": "Ninguna oferta coincide",
    "message": "Cambie la búsqueda o el filtro."
  },
  "actionsFor": "Acciones para {{name}}",
  "actions": {
    "duplicate": "Duplicar",
    "renew": "Renovar",
    "pause": "Pausar",
    "resume": "Reactivar"
  },
  "actionHints": {
    "renew": "Válida al menos {{days}} días más",
    "pause": "Oculta para sus clientes",
    "resume": "Visible de nuevo para sus clientes"
  },
  "done": {
    "renew_one": "Oferta renovada por {{days}} días",
    "renew_other": "{{count, number}} ofertas renovadas por {{days}} días",
    "pause_one": "Oferta pausada",
    "pause_other": "{{count, number}} ofertas pausadas",
    "resume_one": "Oferta reactivada",
    "resume_other": "{{count, number}} ofertas reactivadas",
    "delete": "Oferta eliminada",
    "publish": "Oferta publicada",
    "save": "Oferta guardada",
    "draft": "Borrador guardado"
  },
  "remove": {
    "title": "¿Eliminar esta oferta?",
    "message": "{{name}} sale del mercado definitivamente. Los pedidos ya hechos se conservan."
  },
  "selection": {
    "start": "Seleccionar ofertas",
    "stop": "Dejar de seleccionar",
    "all": "Marcar todas",
    "count_one": "{{count, number}} marcada",
    "count_other": "{{count, number}} marcadas"
  },
  "form": {
    "newTitle": "Nueva oferta",
    "editTitle": "Editar oferta",
    "goods": "Mercancía",
    "packing": "Confección",
    "priceAndStock": "Precio y existencias",
    "more": "Referencia y documentos",
    "product": "Producto",
    "variety": "Variedad",
    "origin": "Origen",
    "caliber": "Calibre",
    "qualityClass": "Categoría",
    "noClass": "Ninguna",
    "organic": "Ecológico",
    "packaging": "Envase",
    "packagingExample": "Cartón, caja de madera, bandeja…",
    "netWeight": "Peso neto",
    "packagesPerPallet": "Cajas por palé",
    "price": "Precio por caja",
    "currency": "Moneda",
    "stock": "Cajas disponibles",
    "onOffer": "Peso ofrecido",
    "validUntil": "Válida hasta",
    "validUntilHint": "Déjelo vacío para {{days}} días desde ahora.",
    "sku": "Referencia",
    "skuHint": "Su propio código. Las tarifas importadas encuentran la oferta por él.",
    "publish": "Publicar",
    "saveDraft": "Guardar como borrador",
    "expired": "Esta oferta ha caducado. Al guardarla se renueva por {{days}} días, o hasta la fecha que indique.",
    "paused": "Esta oferta está en pausa, y seguirá así hasta que la reactive en Mis ofertas.",
    "notYours": "Esta oferta es de otra empresa."
  },
  "grid": {
    "title": "Edición rápida",
    "hint": "Escriba encima. Intro pasa a la fila siguiente.",
    "column": {
      "pricePerPackage": "Precio por caja",
      "availablePackages": "Stock"
    },
    "cell": {
      "pricePerPackage": "Precio de {{name}}",
      "availablePackages": "Stock de {{name}}"
    },
    "was": "{{move}} sobre {{price}}",
    "willRenew": "Se renovará",
    "save_one": "Guardar {{count, number}} oferta",
    "save_other": "Guardar {{count, number}} ofertas",
    "saved_one": "{{count, number}} oferta guardada",
    "saved_other": "{{count, number}} ofertas guardadas",
    "refused_one": "No se ha guardado nada. Revise esta fila y vuelva a guardar.",
    "refused_other": "No se ha guardado nada. Revise estas {{count, number}} filas y vuelva a guardar.",
    "showAll": "Ver todas",
    "jumpsTitle": "Cambio de precio grande",
    "jumps_one": "{{names}} cambia un {{percent}} % o más. ¿Es correcto?",
    "jumps_other": "{{count, number}} precios cambian un {{percent}} % o más: {{names}}. ¿Es correcto?",
    "empty": {
      "title": "No hay ofertas publicadas",
      "message": "Primero publique o importe ofertas, y luego cambie aquí sus precios."
    }
  }
} satisfies typeof en;
