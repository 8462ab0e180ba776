id: c14
kind: conversation
level: A1
title: { km: "គ្រាអាសន្ន និងប៉ូលិស", en: "Emergencies and police", fr: "Urgences et police" }
speakers:
  a: { name: "Sophea", km: "អ្នកហៅទូរសព្ទ" }
  b: { name: "L'opérateur", km: "អ្នកទទួលទូរសព្ទបន្ទាន់" }
body: |
  នៅប្រទេសបារាំង លេខទាំងនេះហៅបានដោយឥតគិតថ្លៃ ទាំងយប់ទាំងថ្ងៃ។

  | លេខ | សេវា |
  |---|---|
  | **15** | សង្គ្រោះបន្ទាន់ **le SAMU** |
  | **17** | ប៉ូលិស **la police** |
  | **18** | ពន្លត់អគ្គិភ័យ **les pompiers** |
  | **112** | គ្រប់គ្រាអាសន្ន |

  ចូរប្រាប់ទីកន្លែងឱ្យច្បាស់ ប្រើប្រយោគខ្លីៗ ហើយកុំបិទទូរសព្ទមុនគេប្រាប់។ ដើម្បីស្រែកហៅអ្នកនៅជិត ចូរស្រែកថា **Au secours !** (ជួយផង!) **Au feu !** (ភ្លើងឆេះ!) ឬ **Au voleur !** (ចោរ!)។
phrases:
  - { id: 1, speaker: b, fr: "Les secours, j'écoute.", km: "សេវាសង្គ្រោះបន្ទាន់ សូមនិយាយមក។" }
  - { id: 2, speaker: a, fr: "Aidez-moi, c'est urgent ! Mon mari est blessé.", km: "ជួយខ្ញុំផង បន្ទាន់ណាស់! ប្ដីខ្ញុំរបួស។" }
  - { id: 3, speaker: b, fr: "Restez calme. Où êtes-vous ?", km: "សូមកុំភ័យ។ តើអ្នកស្រីនៅឯណា?" }
  - { id: 4, speaker: a, fr: "Au douze, rue Pasteur, à Paris.", km: "នៅផ្ទះលេខដប់ពីរ ផ្លូវប៉ាស្ទ័រ ក្រុងប៉ារីស។" }
  - { id: 5, speaker: b, fr: "Il respire ? Il peut parler ?", km: "គាត់ដកដង្ហើមទេ? គាត់និយាយបានទេ?" }
  - { id: 6, speaker: a, fr: "Oui, mais il saigne et il a mal à la tête.", km: "ចាស ប៉ុន្តែគាត់ហូរឈាម ហើយឈឺក្បាល។" }
  - { id: 7, speaker: b, fr: "C'est un accident ?", km: "ជាគ្រោះថ្នាក់មែនទេ?" }
  - { id: 8, speaker: a, fr: "Non, une agression. On m'a volé mon sac.", km: "ទេ មានគេវាយ។ គេឆក់កាបូបខ្ញុំ។" }
  - { id: 9, speaker: b, fr: "Vous êtes encore en danger ?", km: "តើអ្នកស្រីនៅប្រឈមនឹងគ្រោះថ្នាក់ទៀតទេ?" }
  - { id: 10, speaker: a, fr: "Non, le voleur est parti. Appelez la police, s'il vous plaît !", km: "ទេ ចោររត់បាត់ហើយ។ សូមហៅប៉ូលិសផង!" }
  - { id: 11, speaker: b, fr: "La police et une ambulance arrivent.", km: "ប៉ូលិស និងឡានពេទ្យកំពុងទៅហើយ។" }
  - { id: 12, speaker: a, fr: "Mon passeport est dans le sac !", km: "លិខិតឆ្លងដែនខ្ញុំនៅក្នុងកាបូបនោះ!" }
  - { id: 13, speaker: b, fr: "Vous allez pouvoir porter plainte au commissariat.", km: "អ្នកស្រីនឹងអាចដាក់ពាក្យបណ្ដឹងនៅប៉ុស្តិ៍ប៉ូលិសបាន។" }
  - { id: 14, speaker: a, fr: "Qu'est-ce que je dois faire maintenant ?", km: "តើឥឡូវនេះខ្ញុំត្រូវធ្វើអ្វី?" }
  - { id: 15, speaker: b, fr: "Restez avec votre mari et ne raccrochez pas.", km: "សូមនៅជាមួយប្ដី ហើយកុំបិទទូរសព្ទ។" }
keywords:
  - { id: 21, fr: "Au secours !", km: "ជួយផង!" }
  - { id: 22, fr: "une ambulance", km: "ឡានពេទ្យ" }
  - { id: 23, fr: "blessé", km: "របួស" }
  - { id: 24, fr: "le commissariat", km: "ប៉ុស្តិ៍ប៉ូលិស" }
  - { id: 25, fr: "porter plainte", km: "ដាក់ពាក្យបណ្ដឹង" }
