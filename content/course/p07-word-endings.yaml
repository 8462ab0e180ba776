id: p07
kind: sounds
level: A1
title: { km: "សំឡេងចុងពាក្យ", en: "Word endings", fr: "Petit, petite" }
body: |
  ក្នុងពាក្យ «ចិត្ត» ឬ «ដប់» យើងបិទព្យញ្ជនៈចុងទុកក្នុងមាត់។ ភាសាបារាំងមិនធ្វើដូច្នេះទេ៖ ព្យញ្ជនៈចុង បើមិនអាន គឺស្ងាត់ឈឹង បើអាន គឺត្រូវលែងខ្យល់ចេញឱ្យឮ។

  ## អាន ឬមិនអាន
  - **t, d, s, x, z, p** នៅចុងពាក្យ ភាគច្រើនមិនអាន៖ **petit, grand, trois, beaucoup**
  - **c, r, f, l** ភាគច្រើនអាន៖ **le sac, le soir, neuf, mal**។ ប៉ុន្តែកន្ទុយកិរិយាសព្ទ **-er** អានដូច **é**។
  - **-e** នៅចុងមិនអានទេ តែវាធ្វើឱ្យព្យញ្ជនៈនៅមុខវាមានសំឡេង។

  ## សំឡេងចុងប្រាប់ភេទ និងចំនួន
  | មិនឮ | ឮ | ប្រាប់ថា |
  |---|---|---|
  | **petit** | **petite** | ភេទស្រី |
  | **français** | **française** | ភេទស្រី |
  | **il part** | **ils partent** | ច្រើននាក់ |

  ## ព្យញ្ជនៈពីរនៅចុង
  ខ្មែរអានព្យញ្ជនៈផ្សំតែនៅដើមព្យាង្គ ដូចក្នុង «ត្រី» និង «ប្លែក»។ នៅចុងពាក្យ យើងកាត់ចោល ដូចក្នុង «ម៉ែត្រ»។ បារាំងរក្សាទាំងពីរ៖ **quatre, la table, la liste**។ ចូរហាត់ដោយថែម **e** ខ្សឹបៗនៅចុង រួចបន្ថយវាបន្តិចម្ដងៗ។

  ប្រយ័ត្នសំឡេង **s** ចុងផងដែរ។ កុំឱ្យវាក្លាយជាខ្យល់ដូចក្នុង «ប៉ូលិស»៖ ក្នុង **la police** ត្រូវឮ **s** ច្បាស់។
phrases:
  - { id: 1, fr: "Il est petit.", km: "គាត់មាឌតូច (ប្រុស)។", say: { "petit": "pəti" } }
  - { id: 2, fr: "Elle est petite.", km: "គាត់មាឌតូច (ស្រី)។", say: { "petite": "pətit" } }
  - { id: 3, fr: "grand", km: "ធំ (ភេទប្រុស)", say: { "grand": "ɡʁɑ̃" } }
  - { id: 4, fr: "grande", km: "ធំ (ភេទស្រី)", say: { "grande": "ɡʁɑ̃d" } }
  - { id: 5, fr: "français", km: "បារាំង (ភេទប្រុស)", say: { "français": "fʁɑ̃sɛ" } }
  - { id: 6, fr: "française", km: "បារាំង (ភេទស្រី)", say: { "française": "fʁɑ̃sɛz" } }
  - { id: 7, fr: "Il part.", km: "គាត់ចេញទៅ។", say: { "part": "paʁ" } }
  - { id: 8, fr: "Ils partent.", km: "ពួកគេចេញទៅ។", say: { "partent": "paʁt" } }
  - { id: 9, fr: "un sac neuf", km: "កាបូបថ្មីមួយ" }
  - { id: 10, fr: "la police", km: "ប៉ូលិស" }
  - { id: 11, fr: "quatre", km: "បួន", say: { "quatre": "katʁ" } }
  - { id: 12, fr: "la table", km: "តុ" }
  - { id: 13, fr: "un touriste", km: "ភ្ញៀវទេសចរម្នាក់" }
  - { id: 14, fr: "Votre livre est sur la petite table.", km: "សៀវភៅរបស់លោកនៅលើតុតូច។" }
questions:
  - { id: 1, type: listen, prompt: "ស្ដាប់សំឡេងចុង។ តើអ្នកឮពាក្យណា?", answer: "petite", wrong: ["petit", "parti", "pratique"], ipa: ["pətit", "pəti", "paʁti", "pʁatik"], say: { "petite": "pətit" }, why: "អ្នកឮ t នៅចុង ដូច្នេះជាភេទស្រី៖ petite។" }
  - { id: 2, type: listen, prompt: "ម្នាក់ ឬច្រើននាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Ils partent.", wrong: ["Il part.", "Il parle.", "Elle part."], ipa: ["il paʁt", "il paʁ", "il paʁl", "ɛl paʁ"], say: { "partent": "paʁt" }, why: "សំឡេង t នៅចុង partent ប្រាប់ថាមានច្រើននាក់។" }
  - { id: 3, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "gris", wrong: ["grise", "gros", "grosse"], ipa: ["ɡʁi", "ɡʁiz", "ɡʁo", "ɡʁos"], say: { "gris": "ɡʁi" }, why: "gris (ពណ៌ប្រផេះ) បញ្ចប់ដោយស្រៈ i ព្រោះ s មិនអាន។" }
  - { id: 4, type: listen, prompt: "ស្ដាប់ឱ្យដល់ចុង។ តើអ្នកឮពាក្យណា?", answer: "un litre", wrong: ["un lit", "un livre", "un titre"], ipa: ["œ̃ litʁ", "œ̃ li", "œ̃ livʁ", "œ̃ titʁ"], say: { "litre": "litʁ" }, why: "litre បញ្ចប់ដោយព្យញ្ជនៈពីរ គឺ t និង r។" }
  - { id: 5, type: choice, prompt: "តើពាក្យណាត្រូវអានព្យញ្ជនៈចុង?", answer: "avec", wrong: ["beaucoup", "trois", "chaud"], why: "c នៅចុងពាក្យភាគច្រើនអាន រីឯ p, s និង d មិនអានទេ។" }
  - { id: 6, type: choice, prompt: "តើក្នុងពាក្យណា អក្សរ r ចុងមិនអាន?", answer: "manger", wrong: ["bonjour", "le soir", "venir"], why: "កន្ទុយកិរិយាសព្ទ -er អានដូច é។" }
  - { id: 7, type: choice, prompt: "តើពាក្យនេះបញ្ចប់ដោយសំឡេងអ្វី?", text: "française", answer: "z", wrong: ["s", "é", "ch"], why: "-e មិនអានទេ ហើយ s នៅចន្លោះស្រៈអានជា z។" }
  - { id: 8, type: typed, prompt: "សរសេរភេទស្រីរបស់ froid ដែលឮសំឡេង d នៅចុង។", text: "L'eau est ___.", answer: "froide", why: "អក្សរ -e ធ្វើឱ្យ d មានសំឡេង។" }
  - { id: 9, type: typed, prompt: "សរសេរភេទប្រុសរបស់ verte។", text: "un sac ___", answer: "vert", why: "ដក -e ចេញ។ អក្សរ t នៅតែសរសេរ តែលែងអាន។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "les cartes", wrong: ["les cars", "les quatre", "les cas"], ipa: ["le kaʁt", "le kaʁ", "le katʁ", "le ka"], say: { "cartes": "kaʁt" }, why: "cartes បញ្ចប់ដោយ r រួច t រីឯ quatre បញ្ចប់ដោយ t រួច r។" }
