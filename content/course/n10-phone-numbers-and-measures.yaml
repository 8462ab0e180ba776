id: n10
kind: numbers
level: A2
title: { km: "លេខទូរសព្ទ និងរង្វាស់", en: "Phones, addresses, measures", fr: "Numéros et mesures" }
body: |
  ## លេខទូរសព្ទ
  លេខទូរសព្ទបារាំងមានដប់ខ្ទង់ ហើយគេអានម្ដងពីរខ្ទង់ ជាចំនួនមួយ។ 06 12 75 40 91 អានថា **zéro six, douze, soixante-quinze, quarante, quatre-vingt-onze**។ បើអ្នកកត់បានលើសពីដប់ខ្ទង់ ប្រហែលអ្នកបានបំបែក ៧៥ ជា ៦០ និង ១៥ ហើយ។ អ្នកអាចសុំឱ្យគេអាន **chiffre par chiffre** (ម្ដងមួយខ្ទង់)។

  ## អាសយដ្ឋាន
  ផ្លូវនៅបារាំងមានឈ្មោះ មិនមែនលេខដូចនៅភ្នំពេញទេ។ លំដាប់គឺ លេខផ្ទះ ឈ្មោះផ្លូវ លេខប្រៃសណីយ៍ រួចក្រុង៖ **12, rue Pasteur, 75011 Paris**។

  ## ទម្ងន់ និងប្រវែង
  | ខ្មែរ | បារាំង |
  |---|---|
  | មួយខាំ | **cent grammes** |
  | កន្លះគីឡូ | **cinq cents grammes** |
  | មួយគីឡូកន្លះ | **un kilo et demi** |
  | កន្លះលីត្រ | **un demi-litre** |
  | មួយម៉ែត្រការ៉េ | **un mètre carré** |

  កម្ពស់មនុស្សអានដូចខ្មែរ៖ «មួយម៉ែត្រហុកសិប» គឺ **un mètre soixante**។ សញ្ញាក្បៀសអានថា **virgule**។
phrases:
  - { id: 1, fr: "Quel est votre numéro de téléphone ?", km: "តើលេខទូរសព្ទរបស់លោកលេខប៉ុន្មាន?" }
  - { id: 2, fr: "C'est le zéro six, douze, soixante-quinze, quarante, trente-trois.", km: "គឺលេខ ០៦ ១២ ៧៥ ៤០ ៣៣។" }
  - { id: 3, fr: "Vous pouvez répéter chiffre par chiffre ?", km: "សូមអានឡើងវិញម្ដងមួយខ្ទង់បានទេ?" }
  - { id: 4, fr: "L'indicatif du Cambodge est le huit cent cinquante-cinq.", km: "លេខកូដទូរសព្ទរបស់កម្ពុជាគឺ ៨៥៥។", say: { "huit": "ɥi" } }
  - { id: 5, fr: "J'habite au vingt-quatre, rue de la Paix.", km: "ខ្ញុំរស់នៅផ្ទះលេខ ២៤ ផ្លូវសន្តិភាព។" }
  - { id: 6, fr: "Le code postal est soixante-quinze mille treize.", km: "លេខប្រៃសណីយ៍គឺ ៧៥០១៣។" }
  - { id: 7, fr: "trois cents grammes de porc", km: "សាច់ជ្រូកបីខាំ" }
  - { id: 8, fr: "un kilo et demi de riz", km: "អង្ករមួយគីឡូកន្លះ" }
  - { id: 9, fr: "un demi-litre de lait", km: "ទឹកដោះគោកន្លះលីត្រ" }
  - { id: 10, fr: "Je mesure un mètre soixante-cinq.", km: "ខ្ញុំមានកម្ពស់មួយម៉ែត្រហុកសិបប្រាំ។" }
  - { id: 11, fr: "Ma valise pèse vingt-trois kilos.", km: "វ៉ាលីខ្ញុំមានទម្ងន់ម្ភៃបីគីឡូ។" }
  - { id: 12, fr: "L'aéroport est à trente kilomètres.", km: "ព្រលានយន្តហោះនៅចម្ងាយសាមសិបគីឡូម៉ែត្រ។" }
  - { id: 13, fr: "L'appartement fait quarante mètres carrés.", km: "ផ្ទះល្វែងនេះមានទំហំសែសិបម៉ែត្រការ៉េ។" }
  - { id: 14, fr: "deux virgule cinq", km: "ពីរក្បៀសប្រាំ (២,៥)" }
questions:
  - { id: 1, type: choice, prompt: "តើលេខទូរសព្ទនេះផ្ដើមដោយលេខអ្វីខ្លះ?", text: "zéro six, soixante-douze, quinze", answer: "06 72 15", wrong: ["06 62 15", "06 72 50", "06 92 15"], why: "soixante-douze ជាចំនួនតែមួយ គឺ ៧២ ហើយ quinze គឺ ១៥។" }
  - { id: 2, type: choice, prompt: "អ្នកចង់ទិញសាច់ «ពីរខាំ»។ តើថាម៉េច?", answer: "deux cents grammes", wrong: ["deux grammes", "vingt grammes", "deux kilos"], why: "មួយខាំស្មើ ១០០ ក្រាម។" }
  - { id: 3, type: choice, prompt: "តើអាសយដ្ឋានណាសរសេរតាមលំដាប់បារាំង?", answer: "8, rue Pasteur, 69007 Lyon", wrong: ["Lyon, rue Pasteur 69007, 8", "8, Pasteur rue, Lyon 69007", "69007, rue Pasteur, 8 Lyon"], why: "លេខផ្ទះ ផ្លូវ លេខប្រៃសណីយ៍ រួចទើបក្រុង។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «កញ្ចប់នេះមានទម្ងន់បីគីឡូ»។", text: "Ce colis ___ trois kilos.", answer: "pèse", wrong: ["mesure", "coûte", "dure"], why: "peser ប្រាប់ទម្ងន់ រីឯ mesurer ប្រាប់ប្រវែង។" }
  - { id: 5, type: typed, prompt: "បំពេញជាអក្សរ៖ «គាត់មានកម្ពស់មួយម៉ែត្រហុកសិប»។", text: "Il mesure un ___ soixante.", answer: "mètre", why: "ពាក្យ mètre នៅកណ្ដាលលេខទាំងពីរ ដូចភាសាខ្មែរដែរ។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «ពីរគីឡូកន្លះ»។", text: "deux kilos et ___", answer: "demi", why: "kilo ជាភេទប្រុស ដូច្នេះ demi គ្មាន -e ទេ។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «លេខប្រៃសណីយ៍»។", text: "le code ___", answer: "postal", why: "le code postal មានប្រាំខ្ទង់ ហើយសរសេរនៅមុខឈ្មោះក្រុង។" }
  - { id: 8, type: listen, prompt: "តើលេខទូរសព្ទផ្ដើមយ៉ាងណា?", answer: "zéro sept, quatre-vingt-douze", wrong: ["zéro sept, quatre-vingt-deux", "zéro six, quatre-vingt-douze", "zéro sept, soixante-douze"], ipa: ["zeʁo sɛt katʁə vɛ̃ duz", "zeʁo sɛt katʁə vɛ̃ dø", "zeʁo sis katʁə vɛ̃ duz", "zeʁo sɛt swasɑ̃t duz"], why: "អ្នកឮ ០៧ រួច ៩២។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮរង្វាស់ណា?", answer: "cinq kilomètres", wrong: ["cent kilomètres", "cinq kilos", "cinq centimètres"], ipa: ["sɛ̃k kilɔmɛtʁ", "sɑ̃ kilɔmɛtʁ", "sɛ̃k kilo", "sɛ̃k sɑ̃timɛtʁ"], why: "ចម្ងាយត្រូវនិយាយ kilomètres ពេញ ព្រោះ kilo ប្រើតែសម្រាប់ទម្ងន់។" }
  - { id: 10, type: listen, prompt: "តើផ្ទះលេខប៉ុន្មាន?", answer: "quatorze, rue du Port", wrong: ["quarante, rue du Port", "quatre, rue du Port", "quinze, rue du Port"], ipa: ["katɔʁz ʁy dy pɔʁ", "kaʁɑ̃t ʁy dy pɔʁ", "katʁ ʁy dy pɔʁ", "kɛ̃z ʁy dy pɔʁ"], why: "លេខផ្ទះមកមុនគេ៖ quatorze គឺ ១៤។" }
