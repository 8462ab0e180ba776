id: c15
kind: conversation
level: A2
title: { km: "រថភ្លើង និងយន្តហោះ", en: "Train and airport", fr: "Train et aéroport" }
speakers:
  a: { name: "Dara", km: "អ្នកដំណើរ" }
  b: { name: "La guichetière", km: "អ្នកលក់សំបុត្រ" }
body: |
  ពាក្យ «សំបុត្រ» របស់យើងប្រែបានច្រើនយ៉ាង៖ **un billet** សម្រាប់រថភ្លើង និងយន្តហោះ **un ticket** សម្រាប់ឡានក្រុង និង **une lettre** សម្រាប់សំបុត្រផ្ញើតាមប្រៃសណីយ៍។

  លើសំបុត្ររថភ្លើង **la voiture** មិនមែនជាឡានទេ គឺទូរថភ្លើង ហើយ **la place** គឺលេខកៅអី។ លេខផ្លូវដែក (**la voie**) ច្រើនបង្ហាញលើអេក្រង់ប្រហែលម្ភៃនាទីមុនចេញដំណើរ។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je voudrais un billet pour l'aéroport de Roissy.", km: "ជម្រាបសួរ ខ្ញុំសុំទិញសំបុត្រមួយទៅព្រលានយន្តហោះ Roissy។" }
  - { id: 2, speaker: b, fr: "Un aller simple ou un aller-retour ?", km: "សំបុត្រតែមួយជើង ឬទៅមក?" }
  - { id: 3, speaker: a, fr: "Un aller simple, en seconde classe.", km: "តែមួយជើង ថ្នាក់ទីពីរ។" }
  - { id: 4, speaker: b, fr: "Votre avion part à quelle heure ?", km: "យន្តហោះរបស់លោកចេញម៉ោងប៉ុន្មាន?" }
  - { id: 5, speaker: a, fr: "À seize heures, mais je dois enregistrer mes bagages avant.", km: "ម៉ោងបួនរសៀល ប៉ុន្តែខ្ញុំត្រូវចុះឈ្មោះផ្ញើឥវ៉ាន់ជាមុនសិន។" }
  - { id: 6, speaker: b, fr: "Le prochain train part à dix heures et arrive à midi.", km: "រថភ្លើងជើងបន្ទាប់ចេញម៉ោងដប់ ហើយទៅដល់ថ្ងៃត្រង់។" }
  - { id: 7, speaker: a, fr: "Il y a une correspondance ?", km: "តើត្រូវប្ដូររថភ្លើងតាមផ្លូវទេ?" }
  - { id: 8, speaker: b, fr: "Non, il est direct. Côté fenêtre ou côté couloir ?", km: "ទេ ទៅត្រង់តែម្ដង។ យកកៅអីជាប់បង្អួច ឬជាប់ផ្លូវដើរ?" }
  - { id: 9, speaker: a, fr: "Côté fenêtre. La gare est loin du terminal ?", km: "ជាប់បង្អួច។ ស្ថានីយនៅឆ្ងាយពីអគារអ្នកដំណើរទេ?" }
  - { id: 10, speaker: b, fr: "Non, elle est dans le terminal deux. Vous avez votre carte d'embarquement ?", km: "ទេ វានៅក្នុងអគារលេខពីរ។ លោកមានប័ណ្ណឡើងយន្តហោះហើយឬនៅ?" }
  - { id: 11, speaker: a, fr: "Oui, avec mon passeport. Mon vol fait escale à Singapour.", km: "មានហើយ នៅជាមួយលិខិតឆ្លងដែន។ ជើងហោះហើរខ្ញុំឈប់នៅសិង្ហបុរី។" }
  - { id: 12, speaker: b, fr: "Voici votre billet : voiture sept, place quarante-deux.", km: "នេះសំបុត្ររបស់លោក៖ ទូលេខប្រាំពីរ កៅអីលេខសែសិបពីរ។" }
  - { id: 13, speaker: a, fr: "Le train est à l'heure ?", km: "រថភ្លើងទៀងម៉ោងទេ?" }
  - { id: 14, speaker: b, fr: "Il a cinq minutes de retard.", km: "វាយឺតប្រាំនាទី។" }
  - { id: 15, speaker: a, fr: "Il part de quelle voie ?", km: "វាចេញពីផ្លូវដែកលេខប៉ុន្មាន?" }
  - { id: 16, speaker: b, fr: "De la voie trois. Bon voyage !", km: "ពីផ្លូវលេខបី។ សូមធ្វើដំណើរដោយសុវត្ថិភាព!" }
keywords:
  - { id: 21, fr: "un billet", km: "សំបុត្ររថភ្លើង ឬយន្តហោះ" }
  - { id: 22, fr: "un aller-retour", km: "សំបុត្រទៅមក" }
  - { id: 23, fr: "un vol", km: "ជើងហោះហើរ" }
  - { id: 24, fr: "les bagages", km: "ឥវ៉ាន់ធ្វើដំណើរ" }
  - { id: 25, fr: "un retard", km: "ការយឺតម៉ោង" }
