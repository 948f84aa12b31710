export default {
  "home": {
    "lists": "Lists",
    "offers": "My offers",
    "orders": "Incoming orders",
    "negotiations": "Negotiations",
    "tenders": "Tender invitations"
  },
  "search": "Product, variety or SKU",
  "all": "All",
  "import": "Import",
  "standing": {
    "live": "Live",
    "expired": "Expired",
    "soldOut": "Sold out",
    "paused": "Paused",
    "draft": "Draft"
  },
  "classNamed": "Class {{name}}",
  "until": "until {{date}}",
  "endsIn": "ends {{when}}",
  "offline": "You are offline. What you typed stays here until you can save it.",
  "empty": {
    "title": "No offers yet",
    "message": "Your linked customers see an offer the moment you publish it.",
    "create": "Create an offer",
    "import": "Import a price list"
  },
  "noMatch": {
    "title": "No offer matches",
    "message": "Change the search or the filter."
  },
  "actionsFor": "Actions for {{name}}",
  "actions": {
    "duplicate": "Duplicate",
    "renew": "Renew",
    "pause": "Pause",
    "resume": "Resume"
  },
  "actionHints": {
    "renew": "Valid for at least {{days}} more days",
    "pause": "Hidden from your customers",
    "resume": "Shown to your customers again"
  },
  "done": {
    "renew_one": "Offer renewed for {{days}} days",
    "renew_other": "{{count, number}} offers renewed for {{days}} days",
    "pause_one": "Offer paused",
    "pause_other": "{{count, number}} offers paused",
    "resume_one": "Offer resumed",
    "resume_other": "{{count, number}} offers resumed",
    "delete": "Offer deleted",
    "publish": "Offer published",
    "save": "Offer saved",
    "draft": "Draft saved"
  },
  "remove": {
    "title": "Delete this offer?",
    "message": "{{name}} leaves the market for good. Orders already placed are kept."
  },
  "selection": {
    "start": "Select offers",
    "stop": "Stop selecting",
    "all": "Select all",
    "count_one": "{{count, number}} selected",
    "count_other": "{{count, number}} selected"
  },
  "form": {
    "newTitle": "New offer",
    "editTitle": "Edit offer",
    "goods": "Goods",
    "packing": "Packing",
    "priceAndStock": "Price and stock",
    "more": "Reference and documents",
    "product": "Product",
    "variety": "Variety",
    "origin": "Origin",
    "caliber": "Caliber",
    "qualityClass": "Class",
    "noClass": "None",
    "organic": "Organic",
    "packaging": "Packaging",
    "packagingExample": "Carton, wooden tray, crate…",
    "netWeight": "Net weight",
    "packagesPerPallet": "Packages per pallet",
    "price": "Price per package",
    "currency": "Currency",
    "stock": "Available packages",
    "onOffer": "Weight on offer",
    "validUntil": "Valid until",
    "validUntilHint": "Leave empty for {{days}} days from now.",
    "sku": "SKU",
    "skuHint": "Your own code. Imported price lists find the offer by it.",
    "publish": "Publish",
    "saveDraft": "Save as draft",
    "expired": "This offer has expired. Saving renews it for {{days}} days, or until the date that you set.",
    "paused": "This offer is paused, and stays so until you resume it from My offers.",
    "notYours": "This offer is another company’s."
  },
  "grid": {
    "title": "Quick edit",
    "hint": "Type over a value. Enter goes to the next row.",
    "column": {
      "pricePerPackage": "Price per package",
      "availablePackages": "Stock"
    },
    "cell": {
      "pricePerPackage": "Price of {{name}}",
      "availablePackages": "Stock of {{name}}"
    },
    "was": "{{move}} on {{price}}",
    "willRenew": "Will be renewed",
    "save_one": "Save {{count, number}} offer",
    "save_other": "Save {{count, number}} offers",
    "saved_one": "{{count, number}} offer saved",
    "saved_other": "{{count, number}} offers saved",
    "refused_one": "Nothing was saved. Check this row, then save again.",
    "refused_other": "Nothing was saved. Check these {{count, number}} rows, then save again.",
    "showAll": "Show all",
    "jumpsTitle": "Large price change",
    "jumps_one": "{{names}} moves by {{percent}}% or more. Is that right?",
    "jumps_other": "{{count, number}} prices move by {{percent}}% or more: {{names}}. Is that right?",
    "empty": {
      "title": "No published offers",
      "message": "Publish or import offers first, then change their prices here."
    }
  }
};
