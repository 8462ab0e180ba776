id: p05
kind: sounds
level: A1
title: { km: "សំឡេង s, z, ch, j", en: "s, z, ch and j", fr: "Sous, chou, joue" }
body: |
  ក្នុងចំណោមសំឡេងទាំងបួននេះ ភាសាខ្មែរមានតែ **s** ប៉ុណ្ណោះ។ បីទៀតកើតចេញពីវា ដោយប្ដូររាងមាត់ ឬធ្វើឱ្យបំពង់កញ័រ។

  | រាងមាត់ | បំពង់កមិនញ័រ | បំពង់កញ័រ |
  |---|---|---|
  | ញញឹម | **s** /s/ | **z** /z/ |
  | លយទៅមុខ | **ch** /ʃ/ | **j** /ʒ/ |

  ## របៀបហាត់
  ដាក់ម្រាមដៃលើបំពង់ក។ បញ្ចេញ **s** ឱ្យវែង រួចថែមសំឡេងឱ្យងូងដូចមូស៖ នោះគឺ **z**។ សម្រាប់ **ch** ដកអណ្ដាតថយបន្តិច លយបបូរមាត់ ហើយផ្លុំ ដូចប្រាប់គេឱ្យស្ងាត់។ ថែមការញ័រទៀត អ្នកនឹងបាន **j**។

  ## ការសរសេរ
  - **s** មួយនៅចន្លោះស្រៈអានជា **z**៖ **le poison** (ថ្នាំពុល)
  - **ss** អានជា **s**៖ **le poisson** (ត្រី)
  - នៅមុខ **e** និង **i** អក្សរ **c** អានជា **s** ហើយ **g** អានជា **j**៖ **merci, manger**

  ## កំហុសដែលជួបញឹកញាប់
  កុំជំនួស **ch** ដោយ ឆ ឬ **j** ដោយ ជ និង យ។ ពេលថា ឆ និង ជ អណ្ដាតប៉ះក្រអូមមាត់ ហើយទប់ខ្យល់។ សំឡេងបារាំងទាំងពីរនេះអាចអូសបានវែង ដោយខ្យល់មិនដាច់។
phrases:
  - { id: 1, fr: "sous", km: "នៅក្រោម", say: { "sous": "su" } }
  - { id: 2, fr: "le chou", km: "ស្ពៃក្ដោប", say: { "chou": "ʃu" } }
  - { id: 3, fr: "la joue", km: "ថ្ពាល់", say: { "joue": "ʒu" } }
  - { id: 4, fr: "le poisson", km: "ត្រី", say: { "poisson": "pwasɔ̃" } }
  - { id: 5, fr: "le poison", km: "ថ្នាំពុល", say: { "poison": "pwazɔ̃" } }
  - { id: 6, fr: "le dessert", km: "បង្អែម", say: { "dessert": "desɛʁ" } }
  - { id: 7, fr: "le désert", km: "វាលខ្សាច់", say: { "désert": "dezɛʁ" } }
  - { id: 8, fr: "les champs", km: "វាលចម្ការ", say: { "champs": "ʃɑ̃" } }
  - { id: 9, fr: "les gens", km: "មនុស្សម្នា", say: { "gens": "ʒɑ̃" } }
  - { id: 10, fr: "C'est cassé.", km: "វាបែកហើយ។", say: { "cassé": "kase" } }
  - { id: 11, fr: "C'est caché.", km: "គេលាក់វាទុក។", say: { "caché": "kaʃe" } }
  - { id: 12, fr: "Je cherche une chemise jaune.", km: "ខ្ញុំរកអាវពណ៌លឿងមួយ។" }
  - { id: 13, fr: "Il y a seize chaises rouges.", km: "មានកៅអីក្រហមដប់ប្រាំមួយ។" }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "les choux", wrong: ["les sous", "les joues", "les fous"], ipa: ["le ʃu", "le su", "le ʒu", "le fu"], say: { "choux": "ʃu" }, why: "ch អានដោយលយមាត់ ហើយបំពង់កមិនញ័រ។" }
  - { id: 2, type: listen, prompt: "ស្ដាប់សំឡេងកណ្ដាល។ តើអ្នកឮពាក្យណា?", answer: "le poison", wrong: ["le poisson", "la boisson", "le poivron"], ipa: ["lə pwazɔ̃", "lə pwasɔ̃", "la bwasɔ̃", "lə pwavʁɔ̃"], say: { "poison": "pwazɔ̃" }, why: "អ្នកឮសំឡេង z ដែលសរសេរដោយ s តែមួយ។" }
  - { id: 3, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "les gens", wrong: ["les champs", "les gants", "les dents"], ipa: ["le ʒɑ̃", "le ʃɑ̃", "le ɡɑ̃", "le dɑ̃"], say: { "gens": "ʒɑ̃" }, why: "g នៅមុខ e អានជា j ដោយបំពង់កញ័រ។" }
  - { id: 4, type: listen, prompt: "ស្ដាប់សំឡេងចុង។ តើអ្នកឮពាក្យណា?", answer: "la cage", wrong: ["la case", "la casse", "la cache"], ipa: ["la kaʒ", "la kaz", "la kas", "la kaʃ"], say: { "cage": "kaʒ" }, why: "la cage (ទ្រុង) បញ្ចប់ដោយសំឡេង j។" }
  - { id: 5, type: listen, prompt: "បង្អែម ឬវាលខ្សាច់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "le dessert", wrong: ["le désert", "les desserts", "les déserts"], ipa: ["lə desɛʁ", "lə dezɛʁ", "le desɛʁ", "le dezɛʁ"], say: { "dessert": "desɛʁ" }, why: "ss ក្នុង le dessert អានជា s ដោយបំពង់កមិនញ័រ។" }
  - { id: 6, type: choice, prompt: "តើក្នុងពាក្យណា អក្សរ s អានជា z?", answer: "la maison", wrong: ["la soupe", "la tasse", "la veste"], why: "ក្នុង maison អក្សរ s តែមួយនៅចន្លោះស្រៈពីរ។" }
  - { id: 7, type: choice, prompt: "តើពាក្យណាមានសំឡេងដូច j ក្នុង bonjour?", answer: "rouge", wrong: ["grand", "chaud", "douze"], why: "g នៅមុខ e អានដូច j។" }
  - { id: 8, type: choice, prompt: "តើក្នុងពាក្យណា អក្សរ c អានជា s?", answer: "ici", wrong: ["le café", "le chat", "l'école"], why: "c នៅមុខ i ឬ e អានជា s។" }
  - { id: 9, type: typed, prompt: "សរសេរពាក្យ «ត្រី»។", text: "J'aime le ___.", answer: "poisson", why: "«ត្រី» មាន s ពីរ។ បើមានតែមួយ វាក្លាយជា «ថ្នាំពុល»។" }
  - { id: 10, type: typed, prompt: "សរសេរ sous, chou ឬ joue៖ «ឆ្មានៅក្រោមតុ»។", text: "Le chat est ___ la table.", answer: "sous", why: "«នៅក្រោម» គឺ sous ដែលផ្ដើមដោយសំឡេង s។" }
