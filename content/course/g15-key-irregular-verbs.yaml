id: g15
kind: grammar
level: A1
title: { km: "ធ្វើ យក ចង់ អាច ត្រូវ", en: "Do, take, want, can, must", fr: "Les verbes essentiels" }
body: |
  ខ្មែរដាក់កិរិយាសព្ទពីរជាប់គ្នា៖ «ចង់ទៅ» «អាចជួយ» «ត្រូវបង់»។ បារាំងធ្វើដូចគ្នា ដោយបំបែកតែកិរិយាសព្ទទីមួយ ហើយទុកទីពីរជាទម្រង់ដើម៖ **Je veux partir**។

  ## ចង់ និងអាច
  | ប្រធាន | **vouloir** | **pouvoir** |
  |---|---|---|
  | **je, tu** | **veux** | **peux** |
  | **il, elle** | **veut** | **peut** |
  | **nous** | **voulons** | **pouvons** |
  | **vous** | **voulez** | **pouvez** |
  | **ils, elles** | **veulent** | **peuvent** |

  ## ត្រូវ
  **Devoir** ប្រាប់ថានរណាត្រូវធ្វើ៖ **je dois, tu dois, il doit, nous devons, vous devez, ils doivent**។ រីឯ **il faut** ដូច «ត្រូវ…» ដែលគ្មានប្រធាន ហើយប្រើតែជាមួយ **il**៖ **Il faut payer** (ត្រូវបង់លុយ)។

  ## ធ្វើ និងយក
  | ប្រធាន | **faire** | **prendre** |
  |---|---|---|
  | **je, tu** | **fais** | **prends** |
  | **il, elle** | **fait** | **prend** |
  | **nous** | **faisons** | **prenons** |
  | **vous** | **faites** | **prenez** |
  | **ils, elles** | **font** | **prennent** |

  **Prendre** មានន័យទូលាយជាង «យក»៖ **prendre le train** (ជិះរថភ្លើង) **prendre un café** (ផឹកកាហ្វេ) **prendre une douche** (ងូតទឹក)។

  ## កំហុសដែលជួបញឹកញាប់
  កុំបំបែកកិរិយាសព្ទទាំងពីរ។ ពេលបដិសេធ **ne…pas** គៀបតែកិរិយាសព្ទទីមួយ៖ «ខ្ញុំមកមិនបានទេ» គឺ **Je ne peux pas venir**។
phrases:
  - { id: 1, fr: "Je veux apprendre le français.", km: "ខ្ញុំចង់រៀនភាសាបារាំង។" }
  - { id: 2, fr: "Vous pouvez entrer.", km: "លោកអាចចូលបាន។" }
  - { id: 3, fr: "Je ne peux pas venir demain.", km: "ស្អែកខ្ញុំមកមិនបានទេ។" }
  - { id: 4, fr: "Elle doit travailler ce soir.", km: "ល្ងាចនេះនាងត្រូវធ្វើការ។" }
  - { id: 5, fr: "Il faut acheter un ticket.", km: "ត្រូវទិញសំបុត្រ។" }
  - { id: 6, fr: "Qu'est-ce que vous faites ?", km: "តើលោកកំពុងធ្វើអ្វី?" }
  - { id: 7, fr: "Mon mari fait la cuisine.", km: "ប្ដីខ្ញុំធ្វើម្ហូប។" }
  - { id: 8, fr: "Nous prenons le train.", km: "យើងជិះរថភ្លើង។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ខ្ញុំចង់ញ៉ាំ»។", text: "Je veux ___.", answer: "manger", wrong: ["mange", "mangez", "manges"], why: "កិរិយាសព្ទទីពីរនៅជាទម្រង់ដើម។" }
  - { id: 2, type: choice, prompt: "ជ្រើសទម្រង់របស់ faire។", text: "Vous ___ du sport ?", answer: "faites", wrong: ["faisez", "font", "fait"], why: "vous faites ជាទម្រង់ពិសេស មិនបញ្ចប់ដោយ -ez ទេ។" }
  - { id: 3, type: choice, prompt: "តើ «ខ្ញុំមកមិនបានទេ» ថាម៉េច?", answer: "Je ne peux pas venir.", wrong: ["Je viens ne peux pas.", "Je ne peux venir pas.", "Je ne peux pas viens."], why: "ne និង pas គៀប peux ហើយ venir នៅជាទម្រង់ដើម។" }
  - { id: 4, type: choice, prompt: "ជ្រើសប្រធានរបស់ faut។", text: "___ faut attendre ici.", answer: "Il", wrong: ["Je", "On", "Elle"], why: "faut ប្រើតែជាមួយ il ដែលមិនសំដៅលើនរណាឡើយ។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Nous ___ (devoir) partir.", answer: "devons", why: "«យើងត្រូវ» គឺ nous devons។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Tu ___ (pouvoir) répéter ?", answer: "peux", why: "ជាមួយ je និង tu ទម្រង់ peux បញ្ចប់ដោយ -x។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Ils ___ (prendre) le métro.", answer: "prennent", why: "ជាមួយ ils អក្សរ d បាត់ ហើយ n ក្លាយជាពីរ៖ prennent។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Ils veulent partir.", wrong: ["Il veut partir.", "Ils peuvent partir.", "Il peut partir."], ipa: ["il vœl paʁtiʁ", "il vø paʁtiʁ", "il pœv paʁtiʁ", "il pø paʁtiʁ"], why: "សំឡេង l នៅចុង veulent ប្រាប់ថាមានច្រើននាក់។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "il faut", wrong: ["il fait", "ils font", "il veut"], ipa: ["il fo", "il fɛ", "il fɔ̃", "il vø"], why: "faut មានស្រៈ o ដែលមិនចេញតាមច្រមុះដូច font ទេ។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «នាងត្រូវធ្វើការ»។", text: "Elle ___ travailler.", answer: "doit", wrong: ["faut", "veut", "dois"], why: "ពេលប្រាប់ថានរណាត្រូវធ្វើ ប្រើ devoir៖ elle doit។" }
