id: g06
kind: grammar
level: A1
title: { km: "កិរិយាសព្ទ avoir", en: "Avoir: age, hunger, pain", fr: "Le verbe avoir" }
body: |
  **Avoir** គឺ «មាន» ដូចក្នុង «ខ្ញុំមានម៉ូតូ»៖ **J'ai une moto**។ ប៉ុន្តែបារាំងក៏ «មាន» អាយុ «មាន» ការឃ្លាន និង «មាន» ការឈឺចាប់ដែរ នៅកន្លែងដែលខ្មែរគ្រាន់តែថា «ខ្ញុំឃ្លាន»។

  | ឯកវចនៈ | ពហុវចនៈ |
  |---|---|
  | **j'ai** | **nous avons** |
  | **tu as** | **vous avez** |
  | **il, elle, on a** | **ils, elles ont** |

  ## អាយុ
  «ខ្ញុំអាយុម្ភៃ» គឺ **J'ai vingt ans**។ ពាក្យ **ans** (ឆ្នាំ) លុបមិនបានទេ។

  ## អារម្មណ៍ក្នុងខ្លួន
  - **avoir faim** ឃ្លាន និង **avoir soif** ស្រេកទឹក
  - **avoir chaud** ក្ដៅ និង **avoir froid** រងា
  - **avoir peur** ខ្លាច និង **avoir sommeil** ងងុយ
  - **avoir mal à la tête** ឈឺក្បាល និង **avoir mal au ventre** ឈឺពោះ

  ពាក្យ «ឈឺ» មានពីរន័យ៖ ឈឺត្រង់កន្លែងណាមួយគឺ **J'ai mal** រីឯមានជំងឺគឺ **Je suis malade**។

  ## កំហុសដែលជួបញឹកញាប់
  កុំប្រើ **je suis** ជាមួយអាយុ ឬការឃ្លាន។ ប្រយ័ត្នសំឡេងផងដែរ៖ **ils ont** (ពួកគេមាន) ឮ **z** រីឯ **ils sont** (ពួកគេជា) ឮ **s**។
phrases:
  - { id: 1, fr: "J'ai vingt-cinq ans.", km: "ខ្ញុំអាយុម្ភៃប្រាំឆ្នាំ។" }
  - { id: 2, fr: "Tu as faim ?", km: "ឯងឃ្លានទេ?" }
  - { id: 3, fr: "Il a une moto.", km: "គាត់មានម៉ូតូមួយ។" }
  - { id: 4, fr: "Elle a mal à la tête.", km: "នាងឈឺក្បាល។" }
  - { id: 5, fr: "Nous avons deux enfants.", km: "យើងមានកូនពីរនាក់។" }
  - { id: 6, fr: "Vous avez un stylo ?", km: "តើលោកមានប៊ិចទេ?" }
  - { id: 7, fr: "Ils ont froid.", km: "ពួកគេរងា។" }
  - { id: 8, fr: "J'ai chaud et j'ai soif.", km: "ខ្ញុំក្ដៅ ហើយស្រេកទឹក។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ខ្ញុំអាយុម្ភៃឆ្នាំ» ថាម៉េច?", answer: "J'ai vingt ans.", wrong: ["Je suis vingt ans.", "Je vingt ans.", "J'ai âge vingt."], why: "អាយុប្រើ avoir ហើយត្រូវមាន ans នៅខាងចុង។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ក្មេងៗឃ្លាន»។", text: "Les enfants ___ faim.", answer: "ont", wrong: ["sont", "a", "avons"], why: "«ឃ្លាន» គឺ avoir faim ហើយ les enfants ស្មើនឹង ils។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «នាងឈឺពោះ»។", text: "Elle ___ mal au ventre.", answer: "a", wrong: ["à", "est", "as"], why: "កិរិយាសព្ទ a គ្មានសញ្ញាពីលើទេ រីឯ à មានន័យថា «នៅ» ឬ «ទៅ»។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ខ្ញុំស្រេកទឹក»។", text: "J'ai ___.", answer: "soif", wrong: ["faim", "peur", "sommeil"], why: "avoir soif គឺស្រេកទឹក។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «យើងមានឡានមួយ»។", text: "Nous ___ (avoir) une voiture.", answer: "avons", why: "ជាមួយ nous ទម្រង់របស់ avoir គឺ avons។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «តើលោករងាទេ?»", text: "Vous ___ (avoir) froid ?", answer: "avez", why: "ជាមួយ vous ទម្រង់របស់ avoir គឺ avez។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «គាត់អាយុសាមសិបឆ្នាំ»។", text: "Il a trente ___.", answer: "ans", why: "ពេលប្រាប់អាយុ ត្រូវមាន ans ជានិច្ច។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "ils ont", wrong: ["ils sont", "elles ont", "elles sont"], ipa: ["il z‿ɔ̃", "il sɔ̃", "ɛl z‿ɔ̃", "ɛl sɔ̃"], why: "សំឡេង z នៅកណ្ដាលប្រាប់ថាជា avoir៖ ils ont។" }
  - { id: 9, type: listen, prompt: "តើគាត់មានអារម្មណ៍យ៉ាងណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "J'ai froid.", wrong: ["J'ai faim.", "J'ai soif.", "J'ai chaud."], ipa: ["ʒe fʁwa", "ʒe fɛ̃", "ʒe swaf", "ʒe ʃo"], why: "J'ai froid មានន័យថា «ខ្ញុំរងា»។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮអាយុប៉ុន្មាន?", answer: "Elle a douze ans.", wrong: ["Elle a deux ans.", "Elle a dix ans.", "Elle a onze ans."], ipa: ["ɛl a duz ɑ̃", "ɛl a dø z‿ɑ̃", "ɛl a di z‿ɑ̃", "ɛl a ɔ̃z ɑ̃"], why: "ទាំងបួនមានសំឡេង z ដូច្នេះត្រូវស្ដាប់ស្រៈ៖ ou គឺ douze (១២)។" }
