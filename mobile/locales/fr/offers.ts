import type en from '../en/offers';

export default {
  "home": {
    "lists": "Listes",
    "offers": "Mes offres",
    "orders": "Commandes reçues",
    "negotiations": "Négociations",
    "tenders": "Appels d’offres"
  },
  "search": "Produit, variété ou réf.",
  "all": "Toutes",
  "import": "Importer",
  "standing": {
    "live": "En ligne",
    "expired": "Expirée",
    "soldOut": "Épuisée",
    "paused": "En pause",
    "draft": "Brouillon"
  },
  "classNamed": "Cat. {{name}}",
  "until": "jusqu’au {{date}}",
  "endsIn": "expire {{when}}",
  "offline": "Vous êtes hors ligne. Votre saisie reste ici jusqu’à ce que vous puissiez l’enregistrer.",
  "empty": {
    "title": "Aucune offre pour l’instant",
    "message": "Vos clients liés voient une offre dès que vous la publiez.",
    "create": "Créer une offre",
    "import": "Importer un tarif"
  },
  "noMatch": {
    "title": "Aucune offre ne correspond",
    "message": "Modifiez la recherche ou le filtre."
  },
  "actionsFor": "Actions pour {{name}}",
  "actions": {
    "duplicate": "Dupliquer",
    "renew": "Prolonger",
    "pause": "Suspendre",
    "resume": "Réactiver"
  },
  "actionHints": {
    "renew": "Valable encore au moins {{days}} jours",
    "pause": "Masquée à vos clients",
    "resume": "De nouveau visible de vos clients"
  },
  "done": {
    "renew_one": "Offre prolongée pour {{days}} jours",
    "renew_other": "{{count, number}} offres prolongées pour {{days}} jours",
    "pause_one": "Offre mise en pause",
    "pause_other": "{{count, number}} offres mises en pause",
    "resume_one": "Offre réactivée",
    "resume_other": "{{count, number}} offres réactivées",
    "delete": "Offre supprimée",
    "publish": "Offre publiée",
    "save": "Offre enregistrée",
    "draft": "Brouillon enregistré"
  },
  "remove": {
    "title": "Supprimer cette offre ?",
    "message": "{{name}} quitte définitivement le marché. Les commandes déjà passées sont conservées."
  },
  "selection": {
    "start": "Sélectionner des offres",
    "stop": "Terminer la sélection",
    "all": "Tout cocher",
    "count_one": "{{count, number}} cochée",
    "count_other": "{{count, number}} cochées"
  },
  "form": {
    "newTitle": "Nouvelle offre",
    "editTitle": "Modifier l’offre",
    "goods": "Marchandise",
    "packing": "Conditionnement",
    "priceAndStock": "Prix et stock",
    "more": "Référence et documents",
    "product": "Produit",
    "variety": "Variété",
    "origin": "Origine",
    "caliber": "Calibre",
    "qualityClass": "Catégorie",
    "noClass": "Aucune",
    "organic": "Bio",
    "packaging": "Emballage",
    "packagingExample": "Carton, plateau bois, caisse…",
    "netWeight": "Poids net",
    "packagesPerPallet": "Colis par palette",
    "price": "Prix par colis",
    "currency": "Devise",
    "stock": "Colis disponibles",
    "onOffer": "Poids proposé",
    "validUntil": "Valable jusqu’au",
    "validUntilHint": "Laissez vide pour {{days}} jours à partir de maintenant.",
    "sku": "Référence",
    "skuHint": "Votre propre code. Les tarifs importés retrouvent l’offre grâce à lui.",
    "publish": "Publier",
    "saveDraft": "Enregistrer comme brouillon",
    "expired": "Cette offre a expiré. L’enregistrer la prolonge de {{days}} jours, ou jusqu’à la date que vous fixez.",
    "paused": "Cette offre est en pause, et le reste jusqu’à ce que vous la réactiviez dans Mes offres.",
    "notYours": "Cette offre est celle d’une autre entreprise."
  },
  "grid": {
    "title": "Saisie rapide",
    "hint": "Tapez par-dessus. Entrée passe à la ligne suivante.",
    "column": {
      "pricePerPackage": "Prix par colis",
      "availablePackages": "Stock"
    },
    "cell": {
      "pricePerPackage": "Prix de {{name}}",
      "availablePackages": "Stock de {{name}}"
    },
    "was": "{{move}} sur {{price}}",
    "willRenew": "Sera prolongée",
    "save_one": "Enregistrer {{count, number}} offre",
    "save_other": "Enregistrer {{count, number}} offres",
    "saved_one": "{{count, number}} offre enregistrée",
    "saved_other": "{{count, number}} offres enregistrées",
    "refused_one": "Rien n’a été enregistré. Vérifiez cette ligne, puis recommencez.",
    "refused_other": "Rien n’a été enregistré. Vérifiez ces {{count, number}} lignes, puis recommencez.",
    "showAll": "Tout voir",
    "jumpsTitle": "Forte variation de prix",
    "jumps_one": "{{names}} varie de {{percent}} % ou plus. Est-ce exact ?",
    "jumps_other": "{{count, number}} prix varient de {{percent}} % ou plus : {{names}}. Est-ce exact ?",
    "empty": {
      "title": "Aucune offre publiée",
      "message": "Publiez ou importez d’abord des offres, puis modifiez leurs prix ici."
    }
  }
} satisfies typeof en;
