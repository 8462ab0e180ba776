id: g11
kind: grammar
level: A1
title: { km: "គុណនាម", en: "Adjectives", fr: "Les adjectifs" }
body: |
  គុណនាមបារាំងភាគច្រើននៅក្រោយនាម ដូចភាសាខ្មែរដែរ៖ «ឡានក្រហម» គឺ **une voiture rouge**។ អ្វីដែលថ្មីគឺ គុណនាមត្រូវប្ដូរតាមភេទ និងចំនួនរបស់នាម។

  ## ប្ដូរតាមនាម
  ភេទស្រីថែម **-e** ពហុវចនៈថែម **-s**៖ **vert, verte, verts, vertes**។ បើមាន **-e** រួចហើយ ដូចជា **rouge** ភេទស្រីនៅដដែល។ គុណនាមខ្លះប្ដូរច្រើនជាងនេះ៖

  | ប្រុស | ស្រី | ន័យ |
  |---|---|---|
  | **bon** | **bonne** | ល្អ ឆ្ងាញ់ |
  | **cambodgien** | **cambodgienne** | ខ្មែរ |
  | **heureux** | **heureuse** | សប្បាយចិត្ត |
  | **blanc** | **blanche** | ស |
  | **beau** | **belle** | ស្អាត |
  | **nouveau** | **nouvelle** | ថ្មី |
  | **vieux** | **vieille** | ចាស់ |

  ## គុណនាមដែលនៅមុខនាម
  គុណនាមខ្លីៗមួយក្រុមនៅមុខនាម៖ **petit, grand, bon, mauvais, beau, joli, jeune, vieux, nouveau**។ «ផ្ទះតូច» គឺ **une petite maison**។ ពណ៌ និងសញ្ជាតិនៅក្រោយនាមជានិច្ច។

  នៅមុខនាមភេទប្រុសដែលផ្ដើមដោយសំឡេងស្រៈ **beau** ក្លាយជា **bel**៖ **un bel hôtel**។

  ## កំហុសដែលជួបញឹកញាប់
  គុណនាមក្រោយ **être** ក៏ត្រូវប្ដូរដែរ។ ស្ត្រីនិយាយ **Je suis contente** ហើយត្រូវបញ្ចេញសំឡេង **t** ចុងឱ្យឮ។
phrases:
  - { id: 1, fr: "J'ai un sac vert.", km: "ខ្ញុំមានកាបូបពណ៌បៃតងមួយ។" }
  - { id: 2, fr: "Elle porte une robe verte.", km: "នាងស្លៀករ៉ូបពណ៌បៃតង។" }
  - { id: 3, fr: "C'est une petite maison blanche.", km: "នេះជាផ្ទះតូចពណ៌សមួយ។" }
  - { id: 4, fr: "La cuisine cambodgienne est très bonne.", km: "ម្ហូបខ្មែរឆ្ងាញ់ណាស់។" }
  - { id: 5, fr: "Les enfants sont contents.", km: "ក្មេងៗសប្បាយចិត្ត។" }
  - { id: 6, fr: "Paris est une belle ville.", km: "ប៉ារីសជាទីក្រុងដ៏ស្អាតមួយ។" }
  - { id: 7, fr: "Nous cherchons un bon restaurant français.", km: "យើងរកភោជនីយដ្ឋានបារាំងឆ្ងាញ់មួយ។" }
  - { id: 8, fr: "Les valises sont lourdes.", km: "វ៉ាលីទាំងនោះធ្ងន់។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ឡានខ្មៅមួយ»។", text: "une voiture ___", answer: "noire", wrong: ["noir", "noirs", "noires"], why: "voiture ជាភេទស្រីឯកវចនៈ ដូច្នេះថែម -e។" }
  - { id: 2, type: choice, prompt: "តើ «កាបូបតូចពណ៌ក្រហម» ថាម៉េច?", answer: "un petit sac rouge", wrong: ["un rouge sac petit", "un petit rouge sac", "une petite sac rouge"], why: "petit នៅមុខនាម ពណ៌នៅក្រោយនាម ហើយ sac ជាភេទប្រុស។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ផ្ទះទាំងនោះធំ»។", text: "Les maisons sont ___.", answer: "grandes", wrong: ["grand", "grande", "grands"], why: "maisons ជាភេទស្រីពហុវចនៈ ដូច្នេះថែម -es។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «សណ្ឋាគារស្អាតមួយ»។", text: "un ___ hôtel", answer: "bel", wrong: ["beau", "belle", "beaux"], why: "hôtel ជាភេទប្រុសដែលផ្ដើមដោយសំឡេងស្រៈ ដូច្នេះប្រើ bel។" }
  - { id: 5, type: typed, prompt: "សរសេរគុណនាមឱ្យត្រូវនឹងប្រធាន។", text: "Elle est ___ (cambodgien).", answer: "cambodgienne", why: "កន្ទុយ -ien ក្លាយជា -ienne នៅភេទស្រី។" }
  - { id: 6, type: typed, prompt: "សរសេរគុណនាមឱ្យត្រូវនឹងនាម។", text: "une chemise ___ (blanc)", answer: "blanche", why: "ភេទស្រីរបស់ blanc គឺ blanche។" }
  - { id: 7, type: typed, prompt: "សរសេរគុណនាមឱ្យត្រូវនឹងនាម។", text: "deux ___ (petit) garçons", answer: "petits", why: "garçons ជាភេទប្រុសពហុវចនៈ ដូច្នេះថែម -s។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់សំឡេងចុង។ តើអ្នកឮពាក្យណា?", answer: "grande", wrong: ["grand", "gros", "grosse"], ipa: ["ɡʁɑ̃d", "ɡʁɑ̃", "ɡʁo", "ɡʁos"], why: "សំឡេង d នៅចុងប្រាប់ថាជាភេទស្រី។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮសញ្ជាតិណា និងភេទអ្វី?", answer: "française", wrong: ["français", "anglaise", "anglais"], ipa: ["fʁɑ̃sɛz", "fʁɑ̃sɛ", "ɑ̃ɡlɛz", "ɑ̃ɡlɛ"], why: "française មានសំឡេង z នៅចុង រីឯ français គ្មាន។" }
  - { id: 10, type: typed, prompt: "សរសេរគុណនាមឱ្យត្រូវនឹងប្រធាន។", text: "Marie est ___ (heureux).", answer: "heureuse", why: "កន្ទុយ -eux ក្លាយជា -euse នៅភេទស្រី។" }
