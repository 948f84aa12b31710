export const certificateErrors = {
  file_too_large: 'This file is larger than {{max}} MB.',
  certificate_file_type: 'This file is not a PDF, JPEG or PNG.',
  too_many_certificates: 'You can keep {{max}} certificates. Remove one first.',
  too_many_rows_for_xlsx: 'An Excel file holds up to {{max}} orders. Narrow the filter, or export as CSV.',
} as const;
