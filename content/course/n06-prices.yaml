id: n06
kind: numbers
level: A1
title: { km: "តម្លៃ និងលុយ", en: "Prices and money", fr: "Les prix" }
body: |
  មួយអឺរ៉ូមានមួយរយសេន ដែលបារាំងហៅថា **centimes**។ គេអានតម្លៃដូចយើងថា «ពីរដុល្លារហាសិប» ដែរ គឺដាក់ឈ្មោះលុយនៅកណ្ដាល ហើយច្រើនមិននិយាយពាក្យ **centimes** ទេ។

  | សរសេរ | អាន |
  |---|---|
  | 0,80 € | **quatre-vingts centimes** |
  | 1,20 € | **un euro vingt** |
  | 2,50 € | **deux euros cinquante** |
  | 3,05 € | **trois euros cinq** |

  ## សញ្ញាក្បៀស
  បារាំងប្រើក្បៀសដើម្បីខណ្ឌសេន ហើយប្រើចន្លោះដើម្បីខណ្ឌខ្ទង់ពាន់។ ដូច្នេះ 1,50 € គឺមួយអឺរ៉ូកន្លះ រីឯ 1 500 € គឺមួយពាន់ប្រាំរយអឺរ៉ូ។

  ## សំឡេងភ្ជាប់
  **Euro** ផ្ដើមដោយស្រៈ ដូច្នេះចុងលេខភ្ជាប់មកវា។ យើងឮ **n** ក្នុង **un euro** ឮ **z** ក្នុង **deux euros, six euros, dix euros** និងឮ **t** ក្នុង **vingt euros, cent euros**។

  ## នៅកម្ពុជា
  ពេលប្រាប់តម្លៃជា **dollars** ឬ **riels** ដល់ភ្ញៀវ ត្រូវនិយាយឈ្មោះលុយជានិច្ច ហើយប្ដូរម៉ឺនទៅជាពាន់៖ «ពីរម៉ឺនរៀល» គឺ **vingt mille riels**។
phrases:
  - { id: 1, fr: "Combien ça coûte ?", km: "តើនេះថ្លៃប៉ុន្មាន?" }
  - { id: 2, fr: "un euro", km: "មួយអឺរ៉ូ" }
  - { id: 3, fr: "cinquante centimes", km: "ហាសិបសេន" }
  - { id: 4, fr: "un euro vingt", km: "មួយអឺរ៉ូម្ភៃសេន" }
  - { id: 5, fr: "deux euros cinquante", km: "ពីរអឺរ៉ូហាសិបសេន" }
  - { id: 6, fr: "dix euros", km: "ដប់អឺរ៉ូ" }
  - { id: 7, fr: "neuf euros quatre-vingt-dix-neuf", km: "ប្រាំបួនអឺរ៉ូកៅសិបប្រាំបួនសេន" }
  - { id: 8, fr: "un billet de vingt euros", km: "ក្រដាសប្រាក់ម្ភៃអឺរ៉ូមួយសន្លឹក" }
  - { id: 9, fr: "une pièce de deux euros", km: "កាក់ពីរអឺរ៉ូមួយ" }
  - { id: 10, fr: "Ça fait quinze dollars.", km: "អស់ដប់ប្រាំដុល្លារ។" }
  - { id: 11, fr: "Un dollar, c'est environ quatre mille riels.", km: "មួយដុល្លារស្មើប្រហែលបួនពាន់រៀល។", say: { "riels": "ʁjɛl" } }
  - { id: 12, fr: "Le repas coûte vingt mille riels.", km: "អាហារនេះថ្លៃពីរម៉ឺនរៀល។", say: { "riels": "ʁjɛl" } }
  - { id: 13, fr: "Vous payez par carte ou en espèces ?", km: "លោកបង់តាមកាត ឬជាសាច់ប្រាក់?" }
  - { id: 14, fr: "Désolé, je n'ai pas de monnaie.", km: "សុំទោស ខ្ញុំគ្មានលុយរាយទេ។" }
questions:
  - { id: 1, type: choice, prompt: "តើតម្លៃនេះអានថាម៉េច?", text: "4,60 €", answer: "quatre euros soixante", wrong: ["quatre soixante euros", "quatre euros seize", "quatre cent soixante euros"], why: "ពាក្យ euros នៅត្រង់កន្លែងសញ្ញាក្បៀស។" }
  - { id: 2, type: choice, prompt: "ជ្រើសតម្លៃដែលត្រូវ។", text: "trois euros cinq", answer: "3,05 €", wrong: ["3,50 €", "35 €", "3,15 €"], why: "cinq គឺប្រាំសេន។ ហាសិបសេនគឺ cinquante។" }
  - { id: 3, type: choice, prompt: "ប្រាប់ភ្ញៀវថា «បីម៉ឺនរៀល»។", answer: "trente mille riels", wrong: ["trois mille riels", "treize mille riels", "trois cent mille riels"], why: "បីម៉ឺនគឺសាមសិបពាន់។" }
  - { id: 4, type: choice, prompt: "ជ្រើសតម្លៃដែលត្រូវ។", text: "douze euros quatre-vingt-dix", answer: "12,90 €", wrong: ["12,80 €", "2,90 €", "12,70 €"], why: "douze គឺ ១២ ហើយ quatre-vingt-dix គឺ ៩០។" }
  - { id: 5, type: typed, prompt: "បំពេញតម្លៃ 0,30 € ដោយពាក្យបារាំងដែលប្រែថា «សេន»។", text: "trente ___", answer: "centimes", accepted: ["cents", "centimes d'euro"], why: "តម្លៃក្រោមមួយអឺរ៉ូគិតជា centimes។" }
  - { id: 6, type: typed, prompt: "បំពេញតម្លៃ 7,50 € ជាអក្សរ។", text: "sept euros ___", answer: "cinquante", accepted: ["cinquante centimes", "et cinquante centimes", "cinquante cents", "et cinquante cents"], why: "លេខក្រោយក្បៀសអានជាចំនួនតែមួយ៖ cinquante។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ក្រដាសប្រាក់ដប់អឺរ៉ូមួយសន្លឹក»។", text: "un ___ de dix euros", answer: "billet", why: "ក្រដាសប្រាក់គឺ un billet រីឯកាក់គឺ une pièce។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮតម្លៃប៉ុន្មាន?", answer: "deux euros", wrong: ["douze euros", "dix euros", "six euros"], ipa: ["dø z‿øʁo", "duz øʁo", "di z‿øʁo", "si z‿øʁo"], why: "ទាំងបួនមានសំឡេង z ដូច្នេះត្រូវស្ដាប់ស្រៈ៖ eu គឺ deux។" }
  - { id: 9, type: listen, prompt: "តើអ្នកត្រូវបង់ប៉ុន្មាន?", answer: "treize euros dix", wrong: ["trois euros dix", "trente euros dix", "seize euros dix"], ipa: ["tʁɛz øʁo dis", "tʁwa z‿øʁo dis", "tʁɑ̃t øʁo dis", "sɛz øʁo dis"], why: "treize euros dix គឺដប់បីអឺរ៉ូដប់សេន។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮតម្លៃប៉ុន្មាន?", answer: "cent euros", wrong: ["cinq euros", "sept euros", "vingt euros"], ipa: ["sɑ̃ t‿øʁo", "sɛ̃k øʁo", "sɛt øʁo", "vɛ̃ t‿øʁo"], why: "cent (១០០) បើកមាត់ធំ ហើយគ្មានសំឡេង k ដូច cinq ទេ។" }
