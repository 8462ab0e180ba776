id: g02
kind: grammar
level: A1
title: { km: "កិរិយាសព្ទ être", en: "The verb être", fr: "Le verbe être" }
body: |
  ខ្មែរនិយាយ «ខ្ញុំជាគ្រូ» «ខ្ញុំនៅផ្ទះ» និង «ខ្ញុំឈឺ» តាមបីរបៀបផ្សេងគ្នា។ ភាសាបារាំងប្រើកិរិយាសព្ទតែមួយ គឺ **être** សម្រាប់ទាំងបី។

  ## កិរិយាសព្ទប្ដូររូបតាមប្រធាន
  ពាក្យ «ជា» មិនដែលប្រែទេ ប៉ុន្តែ **être** មានប្រាំមួយទម្រង់។ ចូររៀនវាជាប់ជាមួយសព្វនាម។

  | ប្រធាន | ទម្រង់ |
  |---|---|
  | **je** | **suis** |
  | **tu** | **es** |
  | **il, elle, on** | **est** |
  | **nous** | **sommes** |
  | **vous** | **êtes** |
  | **ils, elles** | **sont** |

  **Es** និង **est** អានដូចគ្នា។ ក្នុង **vous êtes** យើងឮសំឡេង **z** ភ្ជាប់ពាក្យទាំងពីរ។

  ## ប្រើនៅពេលណា
  - មុខរបរ និងសញ្ជាតិ («ជា»)៖ **Je suis médecin**
  - ទីកន្លែង («នៅ»)៖ **Elle est à Paris**
  - លក្ខណៈ ឬសភាព (ខ្មែរគ្មានពាក្យ)៖ **Il est malade**

  ## កំហុសដែលជួបញឹកញាប់
  គុណនាមខ្មែរឈរតែឯងបាន ដូច្នេះយើងងាយភ្លេចកិរិយាសព្ទ។ រវាង **je** និង **malade** ត្រូវតែមាន **suis**៖ **Je suis malade**។
phrases:
  - { id: 1, fr: "Je suis cambodgien.", km: "ខ្ញុំជាជនជាតិខ្មែរ។" }
  - { id: 2, fr: "Tu es malade ?", km: "ឯងឈឺមែនទេ?" }
  - { id: 3, fr: "Il est médecin.", km: "គាត់ជាគ្រូពេទ្យ។" }
  - { id: 4, fr: "Elle est à la maison.", km: "នាងនៅផ្ទះ។" }
  - { id: 5, fr: "On est en retard.", km: "យើងយឺតម៉ោងហើយ។" }
  - { id: 6, fr: "Nous sommes étudiants.", km: "យើងជានិស្សិត។" }
  - { id: 7, fr: "Vous êtes très gentil.", km: "លោកចិត្តល្អណាស់។" }
  - { id: 8, fr: "Ils sont fatigués.", km: "ពួកគេអស់កម្លាំង។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «យើងជាជនជាតិខ្មែរ»។", text: "Nous ___ cambodgiens.", answer: "sommes", wrong: ["êtes", "sont", "suis"], why: "ជាមួយ nous កិរិយាសព្ទ être ក្លាយជា sommes។" }
  - { id: 2, type: choice, prompt: "តើ «ខ្ញុំឈឺ» ថាម៉េច?", answer: "Je suis malade.", wrong: ["Je malade.", "Je être malade.", "Je est malade."], why: "នៅមុខគុណនាមត្រូវមាន être ហើយជាមួយ je គឺ suis។" }
  - { id: 3, type: choice, prompt: "ជ្រើសទម្រង់របស់ être។", text: "On ___ à Paris.", answer: "est", wrong: ["sommes", "sont", "es"], why: "ទោះ on មានន័យថា «យើង» ក៏វាប្រើទម្រង់ដូច il ដែរ។" }
  - { id: 4, type: choice, prompt: "ជ្រើសសព្វនាមដែលត្រូវនឹងកិរិយាសព្ទ។", text: "___ êtes professeur ?", answer: "Vous", wrong: ["Tu", "Nous", "Ils"], why: "êtes ប្រើតែជាមួយ vous ប៉ុណ្ណោះ។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «ខ្ញុំជានិស្សិត»។", text: "Je ___ (être) étudiant.", answer: "suis", why: "«ខ្ញុំជា» គឺ je suis។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «ប៉ូល និងម៉ារីនៅទីនេះ»។", text: "Paul et Marie ___ (être) ici.", answer: "sont", why: "មនុស្សពីរនាក់ស្មើនឹង ils ដូច្នេះប្រើ sont។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ឯងយឺតម៉ោងហើយ»។", text: "Tu ___ (être) en retard.", answer: "es", why: "ជាមួយ tu សរសេរ es ដោយគ្មាន t។" }
  - { id: 8, type: listen, prompt: "តើនរណាអស់កម្លាំង? ជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Tu es fatigué.", wrong: ["Il est fatigué.", "Je suis fatigué.", "Vous êtes fatigué."], ipa: ["ty ɛ fatiɡe", "il ɛ fatiɡe", "ʒə sɥi fatiɡe", "vu z‿ɛt fatiɡe"], why: "អ្នកឮ tu es គឺ «ឯងអស់កម្លាំង»។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Elles sont là.", wrong: ["Elle est là.", "Ils sont là.", "Nous sommes là."], ipa: ["ɛl sɔ̃ la", "ɛl ɛ la", "il sɔ̃ la", "nu sɔm la"], why: "elle និង elles អានដូចគ្នា តែ sont ប្រាប់ថាមានច្រើននាក់។" }
  - { id: 10, type: choice, prompt: "តើ «នាងនៅប៉ារីស» ថាម៉េច?", answer: "Elle est à Paris.", wrong: ["Elle à Paris.", "Elle es à Paris.", "Elle sont à Paris."], why: "à មិនមែនជាកិរិយាសព្ទដូច «នៅ» ទេ ដូច្នេះត្រូវមាន est។" }
