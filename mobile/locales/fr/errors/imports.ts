import type { importErrors } from '@fruit/domain/errors/imports';

export default {
  import_file_too_large:
    'Un tarif ne peut pas dépasser 5 Mo, même décompressé. Retirez ce qui n’en fait pas partie, ou scindez-le.',
  import_too_many_rows: 'Un tarif peut compter jusqu’à {{max}} lignes. Scindez-le en plusieurs fichiers.',
  import_wrong_file_type:
    'Ce fichier n’est ni un CSV ni un XLSX. Enregistrez-le dans l’un de ces formats, sans mot de passe.',
  import_damaged_file: 'Ce fichier est endommagé ou incomplet. Enregistrez-le de nouveau depuis votre tableur.',
  import_unclosed_quote: 'Un guillemet ouvert à la ligne {{row}} n’est jamais refermé.',
  import_no_rows: 'Ce fichier ne contient aucune ligne à importer.',
  import_missing_column: 'Il manque au fichier une colonne « {{column}} ».',
  import_repeated_column:
    '« {{first}} » et « {{second}} » désignent la même colonne. Supprimez ou renommez l’une des deux.',
  import_extra_cells:
    'Cette ligne a plus de cellules que l’en-tête. Mettez entre guillemets les valeurs qui contiennent le séparateur.',
  import_repeated_sku: 'La ligne {{other}} a la même référence avec d’autres valeurs. N’en gardez qu’une.',
  import_rounded_sku: 'Le tableur a arrondi cette référence. Passez la colonne au format texte et ressaisissez-la.',
  import_unknown_sku:
    'Aucune de vos offres n’a cette référence. Pour en créer une, remplissez ces colonnes : {{columns}}.',
  import_unknown_product: 'Ce produit n’est pas au catalogue. Corrigez-le, ou ajoutez-le depuis le formulaire d’offre.',
  import_similar_product: 'Ce produit n’est pas au catalogue. Vouliez-vous dire « {{name}} » ?',
  import_unknown_origin: 'Ce n’est pas un pays. Écrivez son nom ou son code, par exemple Espagne ou ES.',
  import_unknown_class: 'Écrivez Extra, I ou II.',
  import_yes_or_no: 'Écrivez oui ou non.',
  import_date_cell: 'Le tableur a changé cette valeur en date. Passez la colonne au format texte et ressaisissez-la.',
  import_ambiguous_date: 'Ce peut être jour/mois ou mois/jour. Écrivez année-mois-jour, par exemple 2027-03-04.',
  import_formula_error: 'La formule de cette cellule est en erreur.',
  import_other_currency:
    'Ce prix est marqué {{mark}}, mais l’offre est en {{currency}}. Ajoutez une colonne Devise pour en changer.',
} satisfies Record<keyof typeof importErrors, string>;
