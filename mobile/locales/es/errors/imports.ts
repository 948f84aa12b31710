import type { importErrors } from '@fruit/domain/errors/imports';

export default {
  import_file_too_large:
    'Una tarifa puede ocupar hasta 5 MB, también descomprimida. Quite lo que no forme parte de ella o divídala.',
  import_too_many_rows: 'Una tarifa puede tener hasta {{max}} filas. Divídala en varios archivos.',
  import_wrong_file_type: 'Este archivo no es CSV ni XLSX. Guárdelo en uno de esos formatos, sin contraseña.',
  import_damaged_file: 'Este archivo está dañado o incompleto. Vuelva a guardarlo desde su hoja de cálculo.',
  import_unclosed_quote: 'Unas comillas abiertas en la fila {{row}} no se cierran.',
  import_no_rows: 'Este archivo no tiene filas que importar.',
  import_missing_column: 'Al archivo le falta una columna «{{column}}».',
  import_repeated_column: '«{{first}}» y «{{second}}» son la misma columna. Quite una o cámbiele el nombre.',
  import_extra_cells:
    'Esta fila tiene más celdas que la cabecera. Ponga entre comillas los valores que contengan el separador.',
  import_repeated_sku: 'La fila {{other}} tiene la misma referencia con otros valores. Deje solo una.',
  import_rounded_sku:
    'La hoja de cálculo ha redondeado esta referencia. Ponga la columna en formato de texto y vuelva a escribirla.',
  import_unknown_sku:
    'Ninguna de sus ofertas tiene esta referencia. Para crear una, rellene estas columnas: {{columns}}.',
  import_unknown_product: 'Este producto no está en el catálogo. Corríjalo o añádalo desde el formulario de oferta.',
  import_similar_product: 'Este producto no está en el catálogo. ¿Quería decir «{{name}}»?',
  import_unknown_origin: 'Esto no es un país. Escriba su nombre o su código, como España o ES.',
  import_unknown_class: 'Escriba Extra, I o II.',
  import_yes_or_no: 'Escriba sí o no.',
  import_date_cell:
    'La hoja de cálculo ha convertido esto en una fecha. Ponga la columna en formato de texto y vuelva a escribirlo.',
  import_ambiguous_date: 'Puede ser día/mes o mes/día. Escriba año-mes-día, como 2027-03-04.',
  import_formula_error: 'La fórmula de esta celda da error.',
  import_other_currency:
    'Este precio lleva {{mark}}, pero la oferta está en {{currency}}. Añada una columna Moneda para cambiarla.',
} satisfies Record<keyof typeof importErrors, string>;
