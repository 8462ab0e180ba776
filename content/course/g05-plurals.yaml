id: g05
kind: grammar
level: A1
title: { km: "ពហុវចនៈ៖ les, des", en: "Plurals: les, des", fr: "Le pluriel" }
body: |
  ពាក្យ «សៀវភៅ» អាចជាមួយក្បាល ឬដប់ក្បាលក៏បាន។ ភាសាបារាំងត្រូវប្រាប់ជានិច្ចថាមួយ (ឯកវចនៈ) ឬច្រើន (ពហុវចនៈ) ទោះមានលេខរួចហើយក៏ដោយ៖ **trois livres**។

  ## ពាក្យនាំមុខប្ដូរមុនគេ
  **Un** និង **une** ក្លាយជា **des**។ **Le**, **la** និង **l'** ក្លាយជា **les**។ នៅពហុវចនៈ ភេទទាំងពីរប្រើពាក្យនាំមុខដូចគ្នា។

  ## កន្ទុយនាម
  | ក្បួន | មួយ | ច្រើន |
  |---|---|---|
  | ថែម **-s** | **un livre** | **des livres** |
  | **-eau** ថែម **-x** | **un cadeau** | **des cadeaux** |
  | **-al** ទៅជា **-aux** | **un journal** | **des journaux** |
  | **-s, -x, -z** នៅដដែល | **un pays** | **des pays** |

  ## ស្ដាប់ខាងមុខ មិនមែនខាងចុង
  អក្សរ **-s** និង **-x** នេះមិនអានទេ។ មានតែពាក្យនាំមុខប៉ុណ្ណោះដែលប្រាប់ចំនួន៖ **le livre** ឬ **les livres**។ នៅមុខស្រៈ យើងឮសំឡេង **z** ភ្ជាប់៖ **les amis, des enfants**។

  ## កំហុសដែលជួបញឹកញាប់
  ខ្មែរគ្មានពាក្យដូច **des** ទេ ដូច្នេះយើងងាយភ្លេចវា។ «នេះចេក» ត្រូវនិយាយថា **Voici des bananes**។
phrases:
  - { id: 1, fr: "Voici des bananes.", km: "នេះជាផ្លែចេក។" }
  - { id: 2, fr: "Les clés sont sur la table.", km: "កូនសោទាំងនោះនៅលើតុ។" }
  - { id: 3, fr: "Les enfants sont à l'école.", km: "ក្មេងៗនៅសាលារៀន។" }
  - { id: 4, fr: "Trois cafés, s'il vous plaît.", km: "សុំកាហ្វេបីពែង។" }
  - { id: 5, fr: "Voilà des cadeaux pour vous.", km: "នេះជាកាដូខ្លះសម្រាប់អ្នក។" }
  - { id: 6, fr: "Les journaux sont ici.", km: "កាសែតទាំងនោះនៅទីនេះ។" }
  - { id: 7, fr: "Je suis avec des amis.", km: "ខ្ញុំនៅជាមួយមិត្តភក្ដិ។" }
  - { id: 8, fr: "La France et le Cambodge sont deux pays.", km: "បារាំង និងកម្ពុជា ជាប្រទេសពីរ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសពហុវចនៈរបស់ពាក្យនេះ។", text: "une table", answer: "des tables", wrong: ["unes tables", "des table", "une tables"], why: "une ក្លាយជា des ហើយនាមថែម -s។" }
  - { id: 2, type: choice, prompt: "ជ្រើសពាក្យនាំមុខ។", text: "___ enfants sont ici.", answer: "Les", wrong: ["L'", "Le", "La"], why: "enfants ជាពហុវចនៈ។ les មិនបាត់ស្រៈដូច le និង la ទេ។" }
  - { id: 3, type: choice, prompt: "ជ្រើសពហុវចនៈរបស់ un animal (សត្វ)។", answer: "des animaux", wrong: ["des animals", "des animales", "des animal"], why: "កន្ទុយ -al ក្លាយជា -aux។" }
  - { id: 4, type: choice, prompt: "តើនាមណាសរសេរដដែលនៅពហុវចនៈ?", answer: "un prix", wrong: ["un vélo", "un bateau", "un hôpital"], why: "prix (តម្លៃ) មាន -x នៅចុងរួចហើយ៖ des prix។" }
  - { id: 5, type: typed, prompt: "សរសេរនាមជាពហុវចនៈ។", text: "deux ___ (valise)", answer: "valises", why: "ទោះមានលេខហើយ ក៏នាមត្រូវថែម -s ដែរ។" }
  - { id: 6, type: typed, prompt: "សរសេរនាមជាពហុវចនៈ។", text: "des ___ (bateau)", answer: "bateaux", why: "នាមដែលបញ្ចប់ដោយ -eau ថែម -x។" }
  - { id: 7, type: typed, prompt: "ប្ដូរ un livre ទៅជាពហុវចនៈ ដោយមិនប្រាប់ចំនួន។", text: "Voici ___ livres.", answer: "des", why: "ពហុវចនៈរបស់ un គឺ des។" }
  - { id: 8, type: listen, prompt: "មួយ ឬច្រើន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "les livres", wrong: ["le livre", "des livres", "un livre"], ipa: ["le livʁ", "lə livʁ", "de livʁ", "œ̃ livʁ"], why: "les អានដោយញញឹម រីឯ le អានដោយមូលមាត់។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "des enfants", wrong: ["les enfants", "un enfant", "deux enfants"], ipa: ["de z‿ɑ̃fɑ̃", "le z‿ɑ̃fɑ̃", "œ̃ n‿ɑ̃fɑ̃", "dø z‿ɑ̃fɑ̃"], why: "des អានដោយញញឹម ហើយភ្ជាប់ទៅ enfants ដោយសំឡេង z។" }
  - { id: 10, type: listen, prompt: "មួយ ឬច្រើន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "le journal", wrong: ["les journaux", "un journal", "des journaux"], ipa: ["lə ʒuʁnal", "le ʒuʁno", "œ̃ ʒuʁnal", "de ʒuʁno"], why: "le និងកន្ទុយ -al ប្រាប់ថាមានកាសែតតែមួយ។" }
