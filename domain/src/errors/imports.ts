export const importErrors = {
  import_file_too_large:
    'A price list can be up to 5 MB, also once unpacked. Remove what is not part of the list, or split it.',
  import_too_many_rows: 'A price list can have up to {{max}} rows. Split it into several files.',
  import_wrong_file_type:
    'This is not a CSV or XLSX file. In your spreadsheet, save it as one of those, without a password.',
  import_damaged_file: 'This file is damaged or incomplete. Save it again from your spreadsheet.',
  import_unclosed_quote: 'A quotation mark opened in row {{row}} is never closed.',
  import_no_rows: 'This file has no rows to import.',
  import_missing_column: 'The file needs a column headed “{{column}}”.',
  import_repeated_column: 'Both “{{first}}” and “{{second}}” head this column. Remove or rename one.',
  import_extra_cells:
    'This row has more cells than the header. Put quotation marks around values that contain the separator.',
  import_repeated_sku: 'Row {{other}} has the same SKU with other values. Keep one.',
  import_rounded_sku: 'The spreadsheet has rounded this SKU. Format the column as text and enter it again.',
  import_unknown_sku: 'None of your offers has this SKU. To create one, fill in these columns: {{columns}}.',
  import_unknown_product: 'This product is not in the catalogue. Correct it, or add the product from the offer form.',
  import_similar_product: 'This product is not in the catalogue. Did you mean “{{name}}”?',
  import_unknown_origin: 'This is not a country. Write its name or its code, such as Spain or ES.',
  import_unknown_class: 'Write Extra, I or II.',
  import_yes_or_no: 'Write yes or no.',
  import_date_cell: 'The spreadsheet has turned this into a date. Format the column as text and enter it again.',
  import_ambiguous_date: 'This could be day/month or month/day. Write it as year-month-day, such as 2027-03-04.',
  import_formula_error: 'The formula in this cell has failed.',
  import_other_currency:
    'This price is marked {{mark}}, but the offer is in {{currency}}. Add a Currency column to change it.',
} as const;
