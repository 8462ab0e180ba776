id: p06
kind: sounds
level: A1
title: { km: "សំឡេង f, v, k, g, r", en: "f, v, k, g and r", fr: "Fin, vin, car, gare" }
body: |
  ## ធ្មេញប៉ះបបូរមាត់
  ព្យញ្ជនៈ វ របស់យើងទន់ជាង **v** បារាំង។ សម្រាប់ **f** និង **v** ធ្មេញលើត្រូវប៉ះបបូរមាត់ក្រោម ហើយខ្យល់ត្រដុសចេញមក។ **F** មានតែខ្យល់ រីឯ **v** មានបំពង់កញ័រផង។ ចំពោះសំឡេង /w/ ក្នុង **oui** និង **moi** គ្រាន់តែមូលមាត់ ធ្មេញមិនប៉ះទេ។ ពាក្យ **voir** មានទាំង **v** ទាំង /w/។

  ## គល់អណ្ដាត
  សំឡេង **k** (សរសេរ **c**, **qu** ឬ **k**) ដូចព្យញ្ជនៈ ក ដោយគ្មានខ្យល់ផ្ទុះដូច ខ ទេ។ រីឯ **g** មិនមែនជា គ ទេ៖ បំពង់កត្រូវញ័រមុនពេលអណ្ដាតរបើក។ ចូរផ្ដើមពីសំឡេង ង រួចបញ្ចេញខ្យល់តាមមាត់វិញ។

  | បំពង់កមិនញ័រ | បំពង់កញ័រ |
  |---|---|
  | **la fin** | **le vin** |
  | **ils font** | **ils vont** |
  | **le car** | **la gare** |
  | **le cou** | **le goût** |

  ## សំឡេងក្នុងបំពង់ក
  ព្យញ្ជនៈ រ ញ័រនៅចុងអណ្ដាត។ **R** បារាំងកើតនៅខាងក្រោយ ដូចពេលខ្ពុរកថ្នមៗ ដោយចុងអណ្ដាតនៅស្ងៀមជាប់ធ្មេញក្រោម។ ក្នុងពាក្យ «ខ្មែរ» យើងមិនអាន រ ចុងទេ ប៉ុន្តែក្នុង **bonjour** និង **la gare** ត្រូវឱ្យឮ **r**។
phrases:
  - { id: 1, fr: "la fin", km: "ទីបញ្ចប់", say: { "fin": "fɛ̃" } }
  - { id: 2, fr: "le vin", km: "ស្រាទំពាំងបាយជូរ", say: { "vin": "vɛ̃" } }
  - { id: 3, fr: "C'est frais.", km: "វាស្រស់។", say: { "frais": "fʁɛ" } }
  - { id: 4, fr: "C'est vrai.", km: "ពិតមែនហើយ។", say: { "vrai": "vʁɛ" } }
  - { id: 5, fr: "la vie", km: "ជីវិត", say: { "vie": "vi" } }
  - { id: 6, fr: "oui", km: "បាទ ឬចាស", say: { "oui": "wi" } }
  - { id: 7, fr: "le car", km: "ឡានក្រុងផ្លូវឆ្ងាយ", say: { "car": "kaʁ" } }
  - { id: 8, fr: "la gare", km: "ស្ថានីយរថភ្លើង", say: { "gare": "ɡaʁ" } }
  - { id: 9, fr: "le cou", km: "ក (ផ្នែករាងកាយ)", say: { "cou": "ku" } }
  - { id: 10, fr: "le goût", km: "រសជាតិ", say: { "goût": "ɡu" } }
  - { id: 11, fr: "le riz", km: "អង្ករ ឬបាយ", say: { "riz": "ʁi" } }
  - { id: 12, fr: "le lit", km: "គ្រែ", say: { "lit": "li" } }
  - { id: 13, fr: "Votre frère arrive en voiture.", km: "បងប្រុសរបស់លោកជិះឡានមក។" }
  - { id: 14, fr: "Le car est devant la gare.", km: "ឡានក្រុងនៅមុខស្ថានីយរថភ្លើង។", say: { "car": "kaʁ", "gare": "ɡaʁ" } }
questions:
  - { id: 1, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "ils font", wrong: ["ils vont", "ils sont", "ils ont"], ipa: ["il fɔ̃", "il vɔ̃", "il sɔ̃", "il z‿ɔ̃"], say: { "font": "fɔ̃" }, why: "f ក្នុង ils font (ពួកគេធ្វើ) មានតែខ្យល់ បំពង់កមិនញ័រទេ។" }
  - { id: 2, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "les gares", wrong: ["les cars", "les gars", "les cas"], ipa: ["le ɡaʁ", "le kaʁ", "le ɡa", "le ka"], say: { "gares": "ɡaʁ" }, why: "gares ផ្ដើមដោយ g ដែលញ័រ ហើយបញ្ចប់ដោយសំឡេង r។" }
  - { id: 3, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "C'est vrai.", wrong: ["C'est frais.", "C'est prêt.", "C'est fait."], ipa: ["sɛ vʁɛ", "sɛ fʁɛ", "sɛ pʁɛ", "sɛ fɛ"], say: { "vrai": "vʁɛ" }, why: "vrai ផ្ដើមដោយ v ដែលបំពង់កញ័រ។" }
  - { id: 4, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "le riz", wrong: ["le lit", "le nid", "le cri"], ipa: ["lə ʁi", "lə li", "lə ni", "lə kʁi"], say: { "riz": "ʁi" }, why: "riz ផ្ដើមដោយ r ដែលត្រដុសនៅខាងក្រោយមាត់។" }
  - { id: 5, type: listen, prompt: "តើអ្នកឮពាក្យណា?", answer: "un gâteau", wrong: ["un cadeau", "un bateau", "un râteau"], ipa: ["œ̃ ɡato", "œ̃ kado", "œ̃ bato", "œ̃ ʁato"], say: { "gâteau": "ɡato" }, why: "un gâteau (នំ) ផ្ដើមដោយ g រីឯ cadeau ផ្ដើមដោយសំឡេង k។" }
  - { id: 6, type: choice, prompt: "តើពាក្យណាផ្ដើមដោយធ្មេញលើប៉ះបបូរមាត់ក្រោម?", answer: "vous", wrong: ["oui", "bon", "moi"], why: "v និង f ត្រូវការធ្មេញលើ និងបបូរមាត់ក្រោម។" }
  - { id: 7, type: choice, prompt: "តើពាក្យណាផ្ដើមដោយសំឡេង k?", answer: "qui", wrong: ["cinq", "chaud", "gris"], why: "qu អានជា k ហើយអក្សរ u មិនអានទេ។" }
  - { id: 8, type: choice, prompt: "តើក្នុងពាក្យណា អក្សរ g អានដូចក្នុង la gare?", answer: "la baguette", wrong: ["le village", "la montagne", "les gens"], why: "gu នៅមុខ e រក្សាសំឡេង g ហើយ u មិនអានទេ។" }
  - { id: 9, type: typed, prompt: "សរសេរពាក្យ «ស្ថានីយរថភ្លើង»។", text: "Où est la ___ ?", answer: "gare", accepted: ["gare ferroviaire"], why: "la gare ផ្ដើមដោយ g រីឯ le car គឺឡានក្រុង។" }
  - { id: 10, type: typed, prompt: "សរសេរ fin ឬ vin៖ «នេះជាទីបញ្ចប់នៃរឿង»។", text: "C'est la ___ du film.", answer: "fin", why: "«ទីបញ្ចប់» គឺ la fin ដែលផ្ដើមដោយ f។" }
