id: p04
kind: sounds
level: A1
title: { km: "ស្រៈច្រមុះ", en: "Nasal vowels", fr: "Vin, vent, vont" }
body: |
  ភាសាបារាំងមានស្រៈដែលខ្យល់ចេញតាមមាត់ផង តាមច្រមុះផង។ គេសរសេរវាដោយស្រៈ និង **n** ឬ **m** ប៉ុន្តែព្យញ្ជនៈនោះមិនអានទេ។

  | អក្សរ | រាងមាត់ | ឧទាហរណ៍ |
  |---|---|---|
  | **in, ain, ein** | ញញឹម | **le vin** |
  | **an, en** | បើកធំ | **le vent** |
  | **on** | មូលតូច | **ils vont** |

  ជនជាតិបារាំងជាច្រើនអាន **un** ដូច **in** ដែរ។

  ## កុំបិទដោយ ង
  ពាក្យដែលខ្មែរខ្ចីពីបារាំង ដូចជា នំប៉័ង សាំង និងហ្វ្រាំង សុទ្ធតែបញ្ចប់ដោយ ង។ ពាក្យដើម **le pain, l'essence, le frein** គ្មានសំឡេងនេះទេ។ ចូរចាប់ផ្ដើមដូចរៀបនឹងបិទដោយ ង ប៉ុន្តែឈប់មុនពេលគល់អណ្ដាតប៉ះក្រអូមមាត់។

  ## ពេលណាលែងជាស្រៈច្រមុះ
  បើក្រោយ **n** មានស្រៈ ឬមាន **n** មួយទៀត ស្រៈត្រឡប់ជាធម្មតា ហើយយើងឮ **n** ច្បាស់។ នេះជារបៀបញែកភេទ៖ **bon, bonne** និង **cambodgien, cambodgienne**។
phrases:
  - { id: 1, fr: "le vin", km: "ស្រាទំពាំងបាយជូរ", say: { "vin": "vɛ̃" } }
  - { id: 2, fr: "le vent", km: "ខ្យល់", say: { "vent": "vɑ̃" } }
  - { id: 3, fr: "ils vont", km: "ពួកគេទៅ", say: { "vont": "vɔ̃" } }
  - { id: 4, fr: "le pain", km: "នំប៉័ង", say: { "pain": "pɛ̃" } }
  - { id: 5, fr: "le pont", km: "ស្ពាន", say: { "pont": "pɔ̃" } }
  - { id: 6, fr: "lent", km: "យឺត", say: { "lent": "lɑ̃" } }
  - { id: 7, fr: "long", km: "វែង", say: { "long": "lɔ̃" } }
  - { id: 8, fr: "beau", km: "ស្អាត", say: { "beau": "bo" } }
  - { id: 9, fr: "bon", km: "ល្អ ឬឆ្ងាញ់ (ភេទប្រុស)", say: { "bon": "bɔ̃" } }
  - { id: 10, fr: "bonne", km: "ល្អ ឬឆ្ងាញ់ (ភេទស្រី)", say: { "bonne": "bɔn" } }
  - { id: 11, fr: "Il est cambodgien.", km: "គាត់ជាបុរសខ្មែរ។", say: { "cambodgien": "kɑ̃bɔdʒjɛ̃" } }
  - { id: 12, fr: "Elle est cambodgienne.", km: "គាត់ជាស្ត្រីខ្មែរ។", say: { "cambodgienne": "kɑ̃bɔdʒjɛn" } }
  - { id: 13, fr: "un bon vin blanc", km: "ស្រាទំពាំងបាយជូរពណ៌សដ៏ឆ្ងាញ់" }
  - { id: 14, fr: "Les enfants ont faim.", km: "ក្មេងៗឃ្លាន។" }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "le vent", wrong: ["le vin", "le veau", "le vœu"], ipa: ["lə vɑ̃", "lə vɛ̃", "lə vo", "lə vø"], say: { "vent": "vɑ̃" }, why: "vent (ខ្យល់) ជាស្រៈច្រមុះដែលបើកមាត់ធំ។" }
  - { id: 2, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "bon", wrong: ["bonne", "beau", "bien"], ipa: ["bɔ̃", "bɔn", "bo", "bjɛ̃"], say: { "bon": "bɔ̃" }, why: "bon ចេញតាមច្រមុះ ហើយគ្មានសំឡេង n នៅចុងទេ។" }
  - { id: 3, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "le pain", wrong: ["le pont", "le pas", "le pot"], ipa: ["lə pɛ̃", "lə pɔ̃", "lə pa", "lə po"], say: { "pain": "pɛ̃" }, why: "ain ជាស្រៈច្រមុះដែលអានដោយញញឹម។" }
  - { id: 4, type: listen, prompt: "ប្រុស ឬស្រី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "cambodgienne", wrong: ["cambodgien", "canadienne", "canadien"], ipa: ["kɑ̃bɔdʒjɛn", "kɑ̃bɔdʒjɛ̃", "kanadjɛn", "kanadjɛ̃"], say: { "cambodgienne": "kɑ̃bɔdʒjɛn" }, why: "សំឡេង n ច្បាស់នៅចុងប្រាប់ថាជាភេទស្រី។" }
  - { id: 5, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "C'est long.", wrong: ["C'est lent.", "C'est loin.", "C'est là."], ipa: ["sɛ lɔ̃", "sɛ lɑ̃", "sɛ lwɛ̃", "sɛ la"], say: { "long": "lɔ̃" }, why: "long មូលមាត់តូច ហើយអក្សរ g មិនអានទេ។" }
  - { id: 6, type: choice, prompt: "តើពាក្យណាចួននឹង le vin?", answer: "la main", wrong: ["le nom", "la dent", "la cuisine"], why: "in និង ain ជាសំឡេងតែមួយ។" }
  - { id: 7, type: choice, prompt: "តើពាក្យណាគ្មានស្រៈច្រមុះ?", answer: "la banane", wrong: ["la France", "le matin", "la maison"], why: "ក្នុង banane អក្សរ n ទាំងពីរមានស្រៈនៅពីក្រោយ។" }
  - { id: 8, type: choice, prompt: "តើលេខណាមានស្រៈដូច blanc?", answer: "trente", wrong: ["onze", "cinq", "vingt"], why: "an និង en ក្នុងពាក្យទាំងពីរនេះអានដូចគ្នា។" }
  - { id: 9, type: typed, prompt: "សរសេរ vin, vent ឬ vont៖ «មានខ្យល់»។", text: "Il y a du ___.", answer: "vent", why: "«ខ្យល់» គឺ le vent។ បើអានដោយញញឹម វានឹងក្លាយជា «ស្រា»។" }
  - { id: 10, type: typed, prompt: "សរសេរ bon ឬ bonne។", text: "La soupe est ___.", answer: "bonne", why: "soupe ជាភេទស្រី ដូច្នេះប្រើ bonne ដែលឮសំឡេង n។" }
