import type en from '../en/certificates';

export default {
  title: 'Certificats',
  types: { certificate: 'Certificat', analysis: 'Analyse' },
  expired: 'Expiré',
  validUntil: 'Valable jusqu’au {{date}}',
  onDevice: 'S’ouvre hors ligne',
  needsConnection: 'Absent de cet appareil. Une connexion est nécessaire pour l’ouvrir.',
  view: 'Voir',
  viewNamed: 'Voir {{title}}',
  download: 'Télécharger',
  downloadNamed: 'Télécharger {{title}}',
  savedToPhotos: 'Enregistré dans vos photos.',
  keptInApp: 'L’accès aux photos est refusé. Le fichier est conservé dans Téléchargements.',
  attach: 'Joindre un certificat',
  upload: 'Déposer un certificat',
  loadFailed: 'Impossible de charger les certificats.',
  empty: {
    title: 'Aucun certificat pour le moment.',
    own: 'Déposez vos certificats et analyses pour vos clients, puis joignez-les à vos offres.',
    supplier: 'Les certificats et analyses d’un fournisseur s’affichent ici tant que vous êtes partenaires.',
  },
  form: {
    file: 'Fichier',
    chooseFile: 'Choisir un fichier',
    fileHint: 'PDF, JPEG ou PNG, {{max}} Mo au plus.',
    title: 'Titre',
    type: 'Type',
    product: 'Produit',
    productHint: 'Laissez vide s’il couvre tous vos produits.',
    expiresAt: 'Date d’expiration',
    submit: 'Déposer',
    uploading: 'Envoi…',
    uploaded: 'Certificat déposé.',
  },
  remove: {
    label: 'Retirer {{title}}',
    question: 'Retirer « {{title}} » ?',
    effect: 'Il quitte votre liste et vos offres. Les commandes déjà passées le conservent.',
    confirm: 'Retirer',
  },
  deleteDownload: {
    label: 'Supprimer {{title}} de cet appareil',
    question: 'Supprimer « {{title}} » de cet appareil ?',
    effect: 'Il ne s’ouvrira plus hors ligne.',
    confirm: 'Supprimer',
  },
  downloads: {
    title: 'Téléchargements',
    emptyTitle: 'Aucun téléchargement.',
    emptyMessage:
      'Les certificats consultés ou téléchargés restent ici et s’ouvrent hors ligne, jusqu’à votre déconnexion.',
  },
  viewer: {
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    unreadable: 'Impossible d’afficher ce fichier ici',
    unreadableHint:
      'Il est peut-être endommagé ou protégé par un mot de passe. Téléchargez-le pour essayer une autre application.',
  },
} satisfies typeof en;
