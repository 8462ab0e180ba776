id: c10
kind: conversation
level: A1
title: { km: "សួរផ្លូវ", en: "Directions", fr: "Demander son chemin" }
speakers:
  a: { name: "Dara", km: "អ្នកសួរផ្លូវ" }
  b: { name: "Une passante", km: "អ្នកដើរតាមផ្លូវ" }
body: |
  ប្រយ័ត្នពាក្យពីរនេះ៖ **tout droit** គឺ «ទៅត្រង់» គ្មានសំឡេង **t** នៅចុងទេ រីឯ **à droite** គឺ «ខាងស្ដាំ» ហើយឮសំឡេង **t** ច្បាស់។

  ខ្មែរច្រើនប្រាប់ផ្លូវតាមទិស ដូចជា «ខាងជើងផ្សារ»។ នៅក្នុងក្រុង ជនជាតិបារាំងកម្រប្រើទិសណាស់។ គេប្រើឆ្វេងស្ដាំ ឈ្មោះផ្លូវ និងពាក្យ **en face de** (ទល់មុខ) ឬ **à côté de** (ក្បែរ)។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, madame. Excusez-moi, je suis perdu.", km: "ជម្រាបសួរអ្នកស្រី។ សុំទោស ខ្ញុំវង្វេងផ្លូវ។" }
  - { id: 2, speaker: b, fr: "Qu'est-ce que vous cherchez ?", km: "តើលោករកកន្លែងណា?" }
  - { id: 3, speaker: a, fr: "Je cherche la gare. C'est loin d'ici ?", km: "ខ្ញុំរកស្ថានីយរថភ្លើង។ ឆ្ងាយពីនេះទេ?" }
  - { id: 4, speaker: b, fr: "Non, c'est à dix minutes à pied.", km: "មិនឆ្ងាយទេ ដើរដប់នាទីដល់ហើយ។", say: { "dix": "di" } }
  - { id: 5, speaker: a, fr: "C'est par où ?", km: "ទៅតាមណា?" }
  - { id: 6, speaker: b, fr: "Allez tout droit jusqu'au feu.", km: "ទៅត្រង់រហូតដល់ភ្លើងស្តុប។" }
  - { id: 7, speaker: a, fr: "Et au feu, je tourne à droite ?", km: "ដល់ភ្លើងស្តុប ខ្ញុំបត់ស្ដាំមែនទេ?" }
  - { id: 8, speaker: b, fr: "Non, tournez à gauche et traversez le pont.", km: "ទេ បត់ឆ្វេង ហើយឆ្លងស្ពាន។" }
  - { id: 9, speaker: a, fr: "D'accord. Et après le pont ?", km: "បាទ។ ចុះផុតស្ពានទៅ?" }
  - { id: 10, speaker: b, fr: "Prenez la première rue à droite.", km: "ចូលផ្លូវទីមួយខាងស្ដាំដៃ។" }
  - { id: 11, speaker: a, fr: "Vous pouvez me montrer sur le plan ?", km: "សូមបង្ហាញខ្ញុំលើផែនទីបានទេ?" }
  - { id: 12, speaker: b, fr: "Nous sommes ici. La gare est en face de la poste.", km: "យើងនៅត្រង់នេះ។ ស្ថានីយនៅទល់មុខប្រៃសណីយ៍។" }
  - { id: 13, speaker: a, fr: "Il y a des toilettes près d'ici ?", km: "នៅជិតនេះមានបង្គន់ទេ?" }
  - { id: 14, speaker: b, fr: "Oui, derrière l'église, à côté du parc.", km: "មាន នៅក្រោយព្រះវិហារគ្រិស្ត ក្បែរសួនច្បារ។" }
  - { id: 15, speaker: a, fr: "Merci, c'est très gentil.", km: "អរគុណ អ្នកស្រីចិត្តល្អណាស់។" }
keywords:
  - { id: 21, fr: "tout droit", km: "ទៅត្រង់" }
  - { id: 22, fr: "à droite", km: "ខាងស្ដាំ" }
  - { id: 23, fr: "à gauche", km: "ខាងឆ្វេង" }
  - { id: 24, fr: "une rue", km: "ផ្លូវក្នុងក្រុង" }
  - { id: 25, fr: "un pont", km: "ស្ពាន" }
  - { id: 26, fr: "loin", km: "ឆ្ងាយ" }
