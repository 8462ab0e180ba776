id: g13
kind: grammar
level: A1
title: { km: "ទៅ មក និងទីកន្លែង", en: "Aller, venir and places", fr: "Aller, venir et les lieux" }
body: |
  ខ្មែរថា «ទៅផ្សារ» ដោយដាក់ទីកន្លែងជាប់នឹងកិរិយាសព្ទ។ បារាំងត្រូវមានធ្នាក់នៅកណ្ដាល៖ **aller à** (ទៅ) និង **venir de** (មកពី)។

  | ប្រធាន | **aller** | **venir** |
  |---|---|---|
  | **je** | **vais** | **viens** |
  | **tu** | **vas** | **viens** |
  | **il, elle** | **va** | **vient** |
  | **nous** | **allons** | **venons** |
  | **vous** | **allez** | **venez** |
  | **ils, elles** | **vont** | **viennent** |

  ## ធ្នាក់រលាយចូលពាក្យនាំមុខ
  | ទីកន្លែង | ទៅ ឬនៅ | មកពី |
  |---|---|---|
  | **le marché** | **au** | **du** |
  | **la gare** | **à la** | **de la** |
  | **l'école** | **à l'** | **de l'** |
  | **les toilettes** | **aux** | **des** |

  ## ក្រុង ប្រទេស និងមនុស្ស
  - ក្រុង៖ **à Paris, de Paris**
  - ប្រទេសភេទស្រី៖ **en France, de France**
  - ប្រទេសភេទប្រុស៖ **au Cambodge, du Cambodge**
  - ផ្ទះ ឬកន្លែងរបស់នរណាម្នាក់៖ **chez Paul, chez le médecin**

  ## កំហុសដែលជួបញឹកញាប់
  ប្រទេសដែលបញ្ចប់ដោយ **-e** ភាគច្រើនជាភេទស្រី ប៉ុន្តែប្រទេសយើងជាករណីលើកលែង។ ត្រូវនិយាយ **au Cambodge** ជានិច្ច កុំប្រើ **en**។
phrases:
  - { id: 1, fr: "Je vais au marché.", km: "ខ្ញុំទៅផ្សារ។" }
  - { id: 2, fr: "Les enfants vont à l'école.", km: "ក្មេងៗទៅសាលារៀន។" }
  - { id: 3, fr: "Nous allons en France.", km: "យើងទៅប្រទេសបារាំង។" }
  - { id: 4, fr: "Elle va chez le médecin.", km: "នាងទៅជួបគ្រូពេទ្យ។" }
  - { id: 5, fr: "Vous venez d'où ?", km: "តើលោកមកពីណា?" }
  - { id: 6, fr: "Je viens du Cambodge.", km: "ខ្ញុំមកពីប្រទេសកម្ពុជា។" }
  - { id: 7, fr: "Ils viennent de la gare.", km: "ពួកគេមកពីស្ថានីយរថភ្លើង។" }
  - { id: 8, fr: "Mes parents habitent au Cambodge.", km: "ឪពុកម្ដាយខ្ញុំរស់នៅប្រទេសកម្ពុជា។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ពួកគេទៅកម្ពុជា»។", text: "Ils vont ___ Cambodge.", answer: "au", wrong: ["en", "à", "à le"], why: "le Cambodge ជាភេទប្រុស ហើយ à និង le រួមជា au។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ខ្ញុំទៅជួបពេទ្យធ្មេញ»។", text: "Je vais ___ le dentiste.", answer: "chez", wrong: ["à", "en", "au"], why: "ពេលទៅកន្លែងរបស់មនុស្សណាម្នាក់ ប្រើ chez។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «នាងមកពីផ្សារ»។", text: "Elle vient ___ marché.", answer: "du", wrong: ["de le", "de la", "des"], why: "de និង le រួមជា du។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «យើងទៅប៉ារីស»។", text: "On va ___ Paris.", answer: "à", wrong: ["a", "en", "aux"], why: "នៅមុខឈ្មោះក្រុង ប្រើ à ដែលមានសញ្ញា។" }
  - { id: 5, type: typed, prompt: "បំបែក aller ជាបច្ចុប្បន្នកាល។", text: "Je ___ à la gare.", answer: "vais", why: "«ខ្ញុំទៅ» គឺ je vais។" }
  - { id: 6, type: typed, prompt: "បំបែក venir ជាបច្ចុប្បន្នកាល។", text: "Mes amis ___ de Lyon.", answer: "viennent", why: "ជាមួយ ils ទម្រង់គឺ viennent ដែលមាន n ពីរនៅកណ្ដាល។" }
  - { id: 7, type: typed, prompt: "សរសេរធ្នាក់៖ «គាត់ធ្វើការនៅប្រទេសបារាំង»។", text: "Il travaille ___ France.", answer: "en", why: "la France ជាប្រទេសភេទស្រី ដូច្នេះប្រើ en។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮកិរិយាសព្ទណា?", answer: "ils vont", wrong: ["ils ont", "ils sont", "ils viennent"], ipa: ["il vɔ̃", "il z‿ɔ̃", "il sɔ̃", "il vjɛn"], why: "ils vont (ពួកគេទៅ) មានសំឡេង v និងស្រៈ on។" }
  - { id: 9, type: listen, prompt: "ម្នាក់ ឬច្រើននាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Elle vient.", wrong: ["Elles viennent.", "Il vient.", "Ils viennent."], ipa: ["ɛl vjɛ̃", "ɛl vjɛn", "il vjɛ̃", "il vjɛn"], why: "vient គ្មានសំឡេង n នៅចុងទេ រីឯ viennent មាន។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «គាត់ទៅបង្គន់»។", text: "Il va ___ toilettes.", answer: "aux", wrong: ["au", "à les", "à la"], why: "les toilettes ជាពហុវចនៈ ហើយ à និង les រួមជា aux។" }
