id: p02
kind: sounds
level: A1
title: { km: "ស្រៈ i, u, ou", en: "i, u and ou", fr: "Vie, vue, vous" }
body: |
  ភាសាខ្មែរមានស្រៈជិតនឹង **i** និង **ou** ប៉ុន្តែគ្មាន **u** ទេ។ ដូច្នេះយើងងាយនិយាយ **tu** (ឯង) ទៅជា **tout** (ទាំងអស់)។

  | អក្សរ | អណ្ដាត | បបូរមាត់ |
  |---|---|---|
  | **i** /i/ | ទៅមុខ | ញញឹម |
  | **u** /y/ | ទៅមុខ | ស្រួច |
  | **ou** /u/ | ថយក្រោយ | ស្រួច |

  ## របៀបរកសំឡេងថ្មី
  និយាយ «អ៊ី» ឱ្យវែង ដោយចុងអណ្ដាតប៉ះធ្មេញក្រោម។ កុំកម្រើកអណ្ដាត រួចស្រួចមាត់ដូចហួច។ សំឡេងដែលចេញមកគឺ **u**។ វាមិនមែនជាស្រៈ «អ៊ឺ» ទេ ព្រោះ «អ៊ឺ» មិនស្រួចមាត់។

  ## សំឡេងរអិល
  នៅមុខស្រៈមួយទៀត សំឡេងទាំងបីនេះខ្លីណាស់ ហើយរអិលចូលគ្នាជាព្យាង្គតែមួយ។

  - **i** ក្នុង **le pied** ស្រដៀងព្យញ្ជនៈ យ
  - **ou** ក្នុង **oui** និង **Louis** ផ្ដើមដោយអណ្ដាតនៅក្រោយ
  - **u** ក្នុង **huit** និង **lui** ផ្ដើមដោយអណ្ដាតនៅមុខ
phrases:
  - { id: 1, fr: "la vie", km: "ជីវិត", say: { "vie": "vi" } }
  - { id: 2, fr: "la vue", km: "ទេសភាព ឬការមើលឃើញ", say: { "vue": "vy" } }
  - { id: 3, fr: "vous", km: "លោក ឬអ្នក", say: { "vous": "vu" } }
  - { id: 4, fr: "le riz", km: "អង្ករ ឬបាយ", say: { "riz": "ʁi" } }
  - { id: 5, fr: "la rue", km: "ផ្លូវ", say: { "rue": "ʁy" } }
  - { id: 6, fr: "la roue", km: "កង់ (របស់យានជំនិះ)", say: { "roue": "ʁu" } }
  - { id: 7, fr: "tu", km: "ឯង", say: { "tu": "ty" } }
  - { id: 8, fr: "tout", km: "ទាំងអស់", say: { "tout": "tu" } }
  - { id: 9, fr: "dessus", km: "ខាងលើ", say: { "dessus": "dəsy" } }
  - { id: 10, fr: "dessous", km: "ខាងក្រោម", say: { "dessous": "dəsu" } }
  - { id: 11, fr: "C'est lui.", km: "គឺគាត់ហ្នឹងហើយ។", say: { "lui": "lɥi" } }
  - { id: 12, fr: "C'est Louis.", km: "នេះគឺ Louis (ឈ្មោះបុរស)។", say: { "Louis": "lwi" } }
  - { id: 13, fr: "le pied", km: "ប្រអប់ជើង" }
  - { id: 14, fr: "Tu es sur la route ?", km: "ឯងនៅតាមផ្លូវមែនទេ?" }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "vu", wrong: ["vous", "vit", "va"], ipa: ["vy", "vu", "vi", "va"], say: { "vu": "vy" }, why: "vu មានស្រៈ u៖ អណ្ដាតទៅមុខ ហើយមាត់ស្រួច។" }
  - { id: 2, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "la roue", wrong: ["la rue", "le riz", "le roi"], ipa: ["la ʁu", "la ʁy", "lə ʁi", "lə ʁwa"], say: { "roue": "ʁu" }, why: "roue មានស្រៈ ou ដែលឮធ្ងន់ជាង u ក្នុង rue។" }
  - { id: 3, type: listen, prompt: "ស្ដាប់ស្រៈចុង។ តើអ្នកឮពាក្យណា?", answer: "dessus", wrong: ["dessous", "d'ici", "depuis"], ipa: ["dəsy", "dəsu", "disi", "dəpɥi"], say: { "dessus": "dəsy" }, why: "dessus (ខាងលើ) មាន u រីឯ dessous (ខាងក្រោម) មាន ou។" }
  - { id: 4, type: listen, prompt: "ស្ដាប់សំឡេងរអិល។ តើអ្នកឮពាក្យណា?", answer: "lui", wrong: ["Louis", "lit", "lu"], ipa: ["lɥi", "lwi", "li", "ly"], say: { "lui": "lɥi" }, why: "lui រអិលពី u ទៅ i រីឯ Louis រអិលពី ou ទៅ i។" }
  - { id: 5, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "pour", wrong: ["pur", "pire", "par"], ipa: ["puʁ", "pyʁ", "piʁ", "paʁ"], say: { "pour": "puʁ" }, why: "pour (សម្រាប់) មានស្រៈ ou ដូច vous។" }
  - { id: 6, type: choice, prompt: "តើពាក្យណាមានស្រៈដូច tu?", answer: "salut", wrong: ["bonjour", "merci", "beaucoup"], why: "អក្សរ u តែឯងក្នុង salut អានដូចក្នុង tu។" }
  - { id: 7, type: choice, prompt: "អ្នកនិយាយ «អ៊ី» រួចស្រួចមាត់ដោយមិនកម្រើកអណ្ដាត។ តើបានសំឡេងណា?", answer: "u", wrong: ["ou", "o", "oi"], why: "u មានអណ្ដាតដូច i និងបបូរមាត់ដូច ou។" }
  - { id: 8, type: choice, prompt: "តើពាក្យណាមានសំឡេងរអិលដូច huit?", answer: "la nuit", wrong: ["oui", "le pied", "le soir"], why: "huit និង nuit សុទ្ធតែរអិលពី u ទៅ i។" }
  - { id: 9, type: typed, prompt: "សរសេរ rue ឬ roue៖ «តាក់ស៊ីនៅលើផ្លូវ»។", text: "Le taxi est dans la ___.", answer: "rue", why: "«ផ្លូវ» គឺ la rue ដែលមានស្រៈ u។" }
  - { id: 10, type: typed, prompt: "សរសេរ tu ឬ tout៖ «មានតែប៉ុណ្ណឹងទេ»។", text: "C'est ___.", answer: "tout", why: "tout (ទាំងអស់) មានស្រៈ ou។" }
