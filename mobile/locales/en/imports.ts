export default {
  "title": "Import a price list",
  "previewTitle": "Check before importing",
  "intro": "Update all your offers from one spreadsheet. You see every change before anything is saved.",
  "choose": "Choose a file",
  "chooseAnother": "Another file",
  "limits": "XLSX or CSV, up to 5 MB and {{rows, number}} rows",
  "start": {
    "title": "No file yet?",
    "format": "File format",
    "export": "Export my offers",
    "exportName": "Price list",
    "template": "Download an empty template",
    "templateName": "Price list template"
  },
  "rules": {
    "title": "How it is read",
    "update": "Rows find your offers by SKU. SKU and price are enough; blank cells and absent rows change nothing.",
    "create": "A new offer needs: {{columns}}.",
    "renew": "Each imported offer is renewed for {{days}} days. One that you paused stays paused.",
    "languages": "Headings, products and countries may be in English, French or Spanish."
  },
  "counts": {
    "created": "New offers",
    "updated": "Changed",
    "unchanged": "Unchanged, and renewed"
  },
  "groups": {
    "errors": "Errors",
    "toCheck": "To check",
    "updated": "Changed",
    "created": "New"
  },
  "nothingUsable": "Nothing in this file can be imported. Correct it and choose it again.",
  "badRows_one": "{{count, number}} row has an error and will be left out.",
  "badRows_other": "{{count, number}} rows have errors and will be left out.",
  "jumps_one": "{{count, number}} price moves a long way.",
  "jumps_other": "{{count, number}} prices move a long way.",
  "soldFrom_one": "The file would put back packages that were ordered from {{count, number}} offer.",
  "soldFrom_other": "The file would put back packages that were ordered from {{count, number}} offers.",
  "restock": "I have new goods: raise the stock",
  "ignored": {
    "columns": "Columns not read: {{list}}",
    "sheets": "Sheets not read: {{list}}",
    "rows": "Rows taken for titles, notes or repeats: {{list}}"
  },
  "row": "Row {{row}}",
  "quoted": "“{{value}}”",
  "new": "New",
  "yes": "yes",
  "no": "no",
  "priceJump": "A large move. Is this the price per package?",
  "stockKept": "Ordered since you set the stock: {{ordered, number}}. It stays at {{available, number}}, not {{listed, number}}.",
  "stockRaised": "Ordered since you set the stock: {{ordered, number}}. It goes up to {{listed, number}} all the same.",
  "statusNotes": {
    "revived": "It had expired, and is renewed.",
    "staysPaused": "You paused this offer. It stays paused.",
    "staysDraft": "It stays a draft until you publish it."
  },
  "apply_one": "Import {{count, number}} row",
  "apply_other": "Import {{count, number}} rows",
  "applyGood_one": "Import {{count, number}} good row",
  "applyGood_other": "Import {{count, number}} good rows",
  "changedSincePreview": "Your offers changed since this preview, so nothing was imported. Check it again.",
  "done": "Imported. New: {{created, number}}, changed: {{updated, number}}, unchanged: {{unchanged, number}}."
};
