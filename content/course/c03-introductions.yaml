id: c03
kind: conversation
level: A1
title: { km: "ណែនាំខ្លួន", en: "Introducing yourself", fr: "Se présenter" }
speakers:
  a: { name: "Sophea", km: "សុភា" }
  b: { name: "Le secrétaire", km: "លេខាធិការ" }
body: |
  ខ្មែរដាក់នាមត្រកូលមុន រីឯបារាំងច្រើនដាក់នាមខ្លួនមុន ដូច្នេះគេងាយសរសេរឈ្មោះយើងបញ្ច្រាស។ ចូរប្រាប់ឱ្យច្បាស់ថាមួយណាជា **le nom** (នាមត្រកូល) មួយណាជា **le prénom** (នាមខ្លួន)។

  ជនជាតិបារាំងអាន **ph** ដូច **f** ដូច្នេះគេអាចហៅឈ្មោះអ្នកខុសពីអ្វីដែលអ្នកធ្លាប់ឮ។ ចូរហាត់ប្រកបឈ្មោះខ្លួនឯងម្ដងមួយតួ តាមលិខិតឆ្លងដែន។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour. Comment vous appelez-vous ?", km: "ជម្រាបសួរ។ តើអ្នកស្រីឈ្មោះអ្វី?" }
  - { id: 2, speaker: a, fr: "Je m'appelle Sophea Lim.", km: "ខ្ញុំឈ្មោះ លឹម សុភា។", say: { "Sophea": "sɔpea", "Lim": "lim" } }
  - { id: 3, speaker: b, fr: "Quel est votre nom de famille ?", km: "តើអ្នកស្រីមាននាមត្រកូលអ្វី?" }
  - { id: 4, speaker: a, fr: "Lim. Sophea, c'est mon prénom.", km: "លឹម។ សុភាជានាមខ្លួនរបស់ខ្ញុំ។", say: { "Sophea": "sɔpea", "Lim": "lim" } }
  - { id: 5, speaker: b, fr: "Vous pouvez épeler votre prénom ?", km: "តើអ្នកស្រីអាចប្រកបនាមខ្លួនបានទេ?" }
  - { id: 6, speaker: a, fr: "Oui : S, O, P, H, E, A.", km: "ចាស៖ S, O, P, H, E, A។", say: { "S": "ɛs", "O": "o", "P": "pe", "H": "aʃ", "E": "ø", "A": "a" } }
  - { id: 7, speaker: b, fr: "Quelle est votre nationalité ?", km: "តើអ្នកស្រីមានសញ្ជាតិអ្វី?" }
  - { id: 8, speaker: a, fr: "Je suis cambodgienne.", km: "ខ្ញុំមានសញ្ជាតិខ្មែរ។" }
  - { id: 9, speaker: b, fr: "Vous habitez où ?", km: "តើអ្នកស្រីរស់នៅឯណា?" }
  - { id: 10, speaker: a, fr: "J'habite à Paris.", km: "ខ្ញុំរស់នៅប៉ារីស។" }
  - { id: 11, speaker: b, fr: "Vous êtes étudiante ?", km: "តើអ្នកស្រីជានិស្សិតមែនទេ?" }
  - { id: 12, speaker: a, fr: "Non, je suis comptable.", km: "ទេ ខ្ញុំជាគណនេយ្យករ។" }
  - { id: 13, speaker: b, fr: "Vous parlez français ?", km: "តើអ្នកស្រីចេះនិយាយបារាំងទេ?" }
  - { id: 14, speaker: a, fr: "Un peu. Je suis débutante.", km: "ចេះបន្តិចបន្តួច។ ខ្ញុំទើបចាប់ផ្ដើមរៀន។" }
  - { id: 15, speaker: b, fr: "Très bien. Bienvenue au cours de français !", km: "ល្អណាស់។ សូមស្វាគមន៍មកកាន់ថ្នាក់ភាសាបារាំង!" }
keywords:
  - { id: 21, fr: "le nom de famille", km: "នាមត្រកូល" }
  - { id: 22, fr: "le prénom", km: "នាមខ្លួន" }
  - { id: 23, fr: "la nationalité", km: "សញ្ជាតិ" }
  - { id: 24, fr: "épeler", km: "ប្រកប" }
  - { id: 25, fr: "habiter", km: "រស់នៅ" }
