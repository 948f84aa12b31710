import type en from '../en/imports';

export default {
  "title": "Importer un tarif",
  "previewTitle": "Vérifier avant d’importer",
  "intro": "Mettez à jour toutes vos offres depuis un tableur. Vous voyez chaque changement avant tout enregistrement.",
  "choose": "Choisir un fichier",
  "chooseAnother": "Autre fichier",
  "limits": "XLSX ou CSV, jusqu’à 5 Mo et {{rows, number}} lignes",
  "start": {
    "title": "Pas encore de fichier ?",
    "format": "Format du fichier",
    "export": "Exporter mes offres",
    "exportName": "Tarif",
    "template": "Télécharger un modèle vide",
    "templateName": "Modèle de tarif"
  },
  "rules": {
    "title": "Comment il est lu",
    "update": "Les lignes retrouvent vos offres par leur référence. Référence et prix suffisent ; cellules vides et lignes absentes ne changent rien.",
    "create": "Une nouvelle offre demande : {{columns}}.",
    "renew": "Chaque offre importée est prolongée pour {{days}} jours. Celle que vous avez mise en pause le reste.",
    "languages": "En-têtes, produits et pays peuvent être en français, en anglais ou en espagnol."
  },
  "counts": {
    "created": "Nouvelles offres",
    "updated": "Modifiées",
    "unchanged": "Inchangées, et prolongées"
  },
  "groups": {
    "errors": "Erreurs",
    "toCheck": "À vérifier",
    "updated": "Modifiées",
    "created": "Nouvelles"
  },
  "nothingUsable": "Rien dans ce fichier ne peut être importé. Corrigez-le et choisissez-le de nouveau.",
  "badRows_one": "{{count, number}} ligne contient une erreur et sera écartée.",
  "badRows_other": "{{count, number}} lignes contiennent des erreurs et seront écartées.",
  "jumps_one": "{{count, number}} prix varie fortement.",
  "jumps_other": "{{count, number}} prix varient fortement.",
  "soldFrom_one": "Le fichier remettrait en vente des colis commandés sur {{count, number}} offre.",
  "soldFrom_other": "Le fichier remettrait en vente des colis commandés sur {{count, number}} offres.",
  "restock": "J’ai un arrivage : relever le stock",
  "ignored": {
    "columns": "Colonnes non lues : {{list}}",
    "sheets": "Feuilles non lues : {{list}}",
    "rows": "Lignes prises pour des titres, notes ou doublons : {{list}}"
  },
  "row": "Ligne {{row}}",
  "quoted": "« {{value}} »",
  "new": "Nouvelle",
  "yes": "oui",
  "no": "non",
  "priceJump": "Forte variation. Est-ce bien le prix par colis ?",
  "stockKept": "Commandé depuis votre saisie du stock : {{ordered, number}}. Il reste à {{available, number}}, et non {{listed, number}}.",
  "stockRaised": "Commandé depuis votre saisie du stock : {{ordered, number}}. Il remonte tout de même à {{listed, number}}.",
  "statusNotes": {
    "revived": "Elle avait expiré, et est prolongée.",
    "staysPaused": "Vous avez mis cette offre en pause. Elle le reste.",
    "staysDraft": "Elle reste un brouillon jusqu’à sa publication."
  },
  "apply_one": "Importer {{count, number}} ligne",
  "apply_other": "Importer {{count, number}} lignes",
  "applyGood_one": "Importer {{count, number}} ligne valide",
  "applyGood_other": "Importer {{count, number}} lignes valides",
  "changedSincePreview": "Vos offres ont changé depuis cet aperçu : rien n’a été importé. Vérifiez-le de nouveau.",
  "done": "Importé. Nouvelles : {{created, number}}, modifiées : {{updated, number}}, inchangées : {{unchanged, number}}."
} satisfies typeof en;
