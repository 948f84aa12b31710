export const offerErrors = {
  unknown_product: 'Choose a product from the catalogue.',
  unknown_certificate: 'One of these certificates no longer exists.',
  sku_taken: 'Another of your offers has this SKU.',
  stock_changed: 'The stock is now {{available}}, because of an order or a colleague. Check it and save again.',
  repeated_offer: 'This offer is in the list twice.',
} as const;
