id: c04
kind: conversation
level: A1
title: { km: "ពេលស្ដាប់មិនបាន", en: "I don't understand", fr: "Je ne comprends pas" }
speakers:
  a: { name: "Dara", km: "ដារ៉ា" }
  b: { name: "L'employée", km: "បុគ្គលិក" }
body: |
  ខ្មែរនិយាយ «បាទៗ» ឬ «ចាសៗ» ដើម្បីបង្ហាញថាកំពុងស្ដាប់។ ប៉ុន្តែ **oui** មានន័យថាអ្នកយល់ ហើយយល់ព្រម។ បើស្ដាប់មិនបាន កុំឆ្លើយ **oui** ចូរនិយាយត្រង់ៗថា **Je ne comprends pas**។ គ្មាននរណាចាត់ទុកថាឈ្លើយទេ។

  នៅមន្ទីរពេទ្យ ឬប៉ុស្តិ៍ប៉ូលិស អ្នកអាចសុំ **un interprète** បាន។ កុំចុះហត្ថលេខាលើឯកសារដែលអ្នកមិនទាន់យល់។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour, vous avez rendez-vous ?", km: "ជម្រាបសួរ តើលោកមានការណាត់ជួបទេ?" }
  - { id: 2, speaker: a, fr: "Pardon, je ne comprends pas.", km: "សុំទោស ខ្ញុំមិនយល់ទេ។" }
  - { id: 3, speaker: b, fr: "Vous parlez français ?", km: "តើលោកចេះនិយាយបារាំងទេ?" }
  - { id: 4, speaker: a, fr: "Un peu. Vous pouvez répéter ?", km: "ចេះបន្តិច។ សូមនិយាយម្ដងទៀតបានទេ?" }
  - { id: 5, speaker: b, fr: "Vous avez rendez-vous aujourd'hui ?", km: "តើលោកមានការណាត់ជួបថ្ងៃនេះទេ?" }
  - { id: 6, speaker: a, fr: "Oui. Parlez plus lentement, s'il vous plaît.", km: "បាទ មាន។ សូមនិយាយឱ្យយឺតជាងនេះបន្តិច។", say: { "plus": "ply" } }
  - { id: 7, speaker: b, fr: "D'accord. Votre convocation, s'il vous plaît.", km: "ចាស បាន។ សុំមើលលិខិតកោះហៅរបស់លោក។" }
  - { id: 8, speaker: a, fr: "Qu'est-ce que ça veut dire ?", km: "តើពាក្យនេះមានន័យថាម៉េច?" }
  - { id: 9, speaker: b, fr: "C'est la lettre pour le rendez-vous.", km: "គឺសំបុត្រសម្រាប់ការណាត់ជួប។" }
  - { id: 10, speaker: a, fr: "Vous pouvez écrire le mot ?", km: "សូមសរសេរពាក្យនោះបានទេ?" }
  - { id: 11, speaker: b, fr: "Bien sûr. Voilà.", km: "បានតើ។ នេះចាស។" }
  - { id: 12, speaker: a, fr: "Merci. J'ai besoin d'un interprète.", km: "អរគុណ។ ខ្ញុំត្រូវការអ្នកបកប្រែម្នាក់។" }
  - { id: 13, speaker: b, fr: "Vous parlez quelle langue ?", km: "តើលោកនិយាយភាសាអ្វី?" }
  - { id: 14, speaker: a, fr: "Le khmer, la langue du Cambodge.", km: "ភាសាខ្មែរ ជាភាសារបស់ប្រទេសកម្ពុជា។", say: { "khmer": "kmɛʁ" } }
  - { id: 15, speaker: b, fr: "Un instant, j'appelle un interprète.", km: "ចាំមួយភ្លែត ខ្ញុំហៅអ្នកបកប្រែ។" }
  - { id: 16, speaker: a, fr: "Merci pour votre aide.", km: "អរគុណដែលបានជួយ។" }
keywords:
  - { id: 21, fr: "comprendre", km: "យល់" }
  - { id: 22, fr: "répéter", km: "និយាយម្ដងទៀត" }
  - { id: 23, fr: "lentement", km: "យឺតៗ" }
  - { id: 24, fr: "un interprète", km: "អ្នកបកប្រែផ្ទាល់មាត់" }
  - { id: 25, fr: "un mot", km: "ពាក្យ" }
