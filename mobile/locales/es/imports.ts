import type en from '../en/imports';

export default {
  "title": "Importar una tarifa",
  "previewTitle": "Revise antes de importar",
  "intro": "Actualice todas sus ofertas desde una hoja de cálculo. Verá cada cambio antes de guardar nada.",
  "choose": "Elegir un archivo",
  "chooseAnother": "Otro archivo",
  "limits": "XLSX o CSV, hasta 5 MB y {{rows, number}} filas",
  "start": {
    "title": "¿Aún no tiene archivo?",
    "format": "Formato del archivo",
    "export": "Exportar mis ofertas",
    "exportName": "Tarifa",
    "template": "Descargar una plantilla vacía",
    "templateName": "Plantilla de tarifa"
  },
  "rules": {
    "title": "Cómo se lee",
    "update": "Las filas encuentran sus ofertas por la referencia. Bastan referencia y precio; las celdas vacías y las filas ausentes no cambian nada.",
    "create": "Una oferta nueva necesita: {{columns}}.",
    "renew": "Cada oferta importada se renueva por {{days}} días. La que usted pausó sigue en pausa.",
    "languages": "Cabeceras, productos y países pueden estar en español, inglés o francés."
  },
  "counts": {
    "created": "Ofertas nuevas",
    "updated": "Modificadas",
    "unchanged": "Sin cambios, y renovadas"
  },
  "groups": {
    "errors": "Errores",
    "toCheck": "Por revisar",
    "updated": "Modificadas",
    "created": "Nuevas"
  },
  "nothingUsable": "No se puede importar nada de este archivo. Corríjalo y vuelva a elegirlo.",
  "badRows_one": "{{count, number}} fila tiene un error y se dejará fuera.",
  "badRows_other": "{{count, number}} filas tienen errores y se dejarán fuera.",
  "jumps_one": "{{count, number}} precio cambia mucho.",
  "jumps_other": "{{count, number}} precios cambian mucho.",
  "soldFrom_one": "El archivo volvería a poner en venta cajas ya pedidas de {{count, number}} oferta.",
  "soldFrom_other": "El archivo volvería a poner en venta cajas ya pedidas de {{count, number}} ofertas.",
  "restock": "Tengo género nuevo: subir el stock",
  "ignored": {
    "columns": "Columnas no leídas: {{list}}",
    "sheets": "Hojas no leídas: {{list}}",
    "rows": "Filas tomadas por títulos, notas o repeticiones: {{list}}"
  },
  "row": "Fila {{row}}",
  "quoted": "«{{value}}»",
  "new": "Nueva",
  "yes": "sí",
  "no": "no",
  "priceJump": "Un cambio grande. ¿Es el precio por caja?",
  "stockKept": "Pedido desde que fijó el stock: {{ordered, number}}. Se queda en {{available, number}}, no en {{listed, number}}.",
  "stockRaised": "Pedido desde que fijó el stock: {{ordered, number}}. Aun así sube a {{listed, number}}.",
  "statusNotes": {
    "revived": "Había caducado, y se renueva.",
    "staysPaused": "Usted pausó esta oferta. Sigue en pausa.",
    "staysDraft": "Sigue siendo un borrador hasta que la publique."
  },
  "apply_one": "Importar {{count, number}} fila",
  "apply_other": "Importar {{count, number}} filas",
  "applyGood_one": "Importar {{count, number}} fila válida",
  "applyGood_other": "Importar {{count, number}} filas válidas",
  "changedSincePreview": "Sus ofertas han cambiado desde esta vista previa y no se ha importado nada. Revísela de nuevo.",
  "done": "Importado. Nuevas: {{created, number}}, modificadas: {{updated, number}}, sin cambios: {{unchanged, number}}."
} satisfies typeof en;
