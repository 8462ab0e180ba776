id: g35
kind: grammar
level: B1
title: { km: "ពេលណាប្រើ subjonctif", en: "Subjunctive or indicative", fr: "Subjonctif ou indicatif" }
body: |
  ភាសាខ្មែរមានគន្លឹះស្រាប់៖ «ខ្ញុំដឹងថាគាត់មក» និង «ខ្ញុំចង់ឱ្យគាត់មក»។ បារាំងប្រើ **que** ទាំងពីរ ប៉ុន្តែ «ថា» ច្រើនត្រូវនឹងកាលធម្មតា (**indicatif**) ហើយ «ឱ្យ» ត្រូវនឹង **subjonctif**៖ **Je sais qu'il vient. Je veux qu'il vienne.**

  | ន័យ | ឃ្លា | ទម្រង់ |
  |---|---|---|
  | ដឹង ប្រាកដ | **je sais que** | ធម្មតា |
  | គិត ជឿ | **je pense que** | ធម្មតា |
  | បំណង | **je veux que** | **subjonctif** |
  | អារម្មណ៍ | **j'ai peur que** | **subjonctif** |
  | សង្ស័យ | **je doute que** | **subjonctif** |

  ## អារម្មណ៍ និងការសង្ស័យ
  ក្រោយពាក្យប្រាប់អារម្មណ៍ ប្រើ **subjonctif** ទោះរឿងនោះពិតក៏ដោយ៖ **Je suis content que tu sois là**។ **Penser** និង **croire** ក្នុងប្រយោគបដិសេធបង្ហាញការសង្ស័យ ដូច្នេះក៏ច្រើនប្រើវាដែរ៖ **Je ne pense pas qu'il vienne**។

  ## ឈ្នាប់
  **Pour que** (ដើម្បីឱ្យ) និង **avant que** (មុនពេល) ទាមទារ **subjonctif**។ រីឯ **parce que** និង **pendant que** ប្រើកាលធម្មតា។

  ## កំហុសដែលជួបញឹកញាប់
  **Espérer** គឺ «សង្ឃឹមថា» ដូច្នេះប្រើកាលធម្មតា៖ **J'espère qu'il viendra**។ បើអ្នកដែលចង់ និងអ្នកដែលធ្វើ គឺជាមនុស្សតែម្នាក់ ខ្មែរមិនប្រើ «ឱ្យ» ហើយបារាំងក៏មិនប្រើ **que** ដែរ៖ **Je veux partir**។
phrases:
  - { id: 1, fr: "Je sais qu'elle est occupée.", km: "ខ្ញុំដឹងថានាងរវល់។" }
  - { id: 2, fr: "Je voudrais que tu viennes avec moi.", km: "ខ្ញុំចង់ឱ្យឯងមកជាមួយខ្ញុំ។" }
  - { id: 3, fr: "Je pense que c'est possible.", km: "ខ្ញុំគិតថាអាចទៅរួច។" }
  - { id: 4, fr: "Je ne pense pas que ce soit grave.", km: "ខ្ញុំមិនគិតថាវាធ្ងន់ធ្ងរទេ។" }
  - { id: 5, fr: "Nous sommes contents que vous soyez là.", km: "យើងសប្បាយចិត្តដែលលោកនៅទីនេះ។" }
  - { id: 6, fr: "J'ai peur qu'il pleuve.", km: "ខ្ញុំខ្លាចមេឃភ្លៀង។" }
  - { id: 7, fr: "J'espère que tu vas bien.", km: "ខ្ញុំសង្ឃឹមថាឯងសុខសប្បាយ។" }
  - { id: 8, fr: "Parlez lentement pour que je comprenne.", km: "សូមនិយាយយឺតៗ ដើម្បីឱ្យខ្ញុំយល់។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ខ្ញុំប្រាកដថាគាត់នៅផ្ទះ»។", text: "Je suis sûr qu'il ___ chez lui.", answer: "est", wrong: ["soit", "être", "sois"], why: "ភាពប្រាកដប្រើកាលធម្មតា។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ស្ដាយណាស់ដែលឯងមកមិនបាន»។", text: "C'est dommage que tu ne ___ pas venir.", answer: "puisses", wrong: ["peux", "pourras", "pouvoir"], why: "c'est dommage que ប្រាប់អារម្មណ៍ ដូច្នេះប្រើ subjonctif។" }
  - { id: 3, type: choice, prompt: "មើលទម្រង់ fasses រួចជ្រើសដើមប្រយោគ។", text: "___ que tu fasses attention.", answer: "Je veux", wrong: ["Je sais", "Je vois", "Je suis sûr"], why: "ក្នុងចំណោមទាំងបួន មានតែ vouloir ទេដែលទាមទារ subjonctif។" }
  - { id: 4, type: choice, prompt: "តើ «ខ្ញុំចង់ចេញទៅ» ថាម៉េច?", answer: "Je veux partir.", wrong: ["Je veux que je pars.", "Je veux que partir.", "Je veux parte."], why: "ប្រធានតែមួយ ដូច្នេះប្រើទម្រង់ដើមដោយគ្មាន que។" }
  - { id: 5, type: typed, prompt: "សរសេរ as ឬ aies។", text: "Je crois que tu ___ raison.", answer: "as", why: "je crois que (ជឿថា) ក្នុងប្រយោគស្រប ប្រើកាលធម្មតា។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «ទូរសព្ទទៅគាត់ មុនពេលគាត់ចេញទៅ»។", text: "Appelle-le avant qu'il ___ (partir).", answer: "parte", accepted: ["ne parte", "soit parti", "ne soit parti"], why: "avant que ទាមទារ subjonctif ជានិច្ច។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ខ្ញុំសប្បាយចិត្តដែលឯងនៅទីនេះ»។", text: "Je suis heureux que tu ___ (être) ici.", answer: "sois", why: "ក្រោយពាក្យប្រាប់អារម្មណ៍ ប្រើ subjonctif៖ tu sois។" }
  - { id: 8, type: listen, prompt: "«ថា» ឬ «ឱ្យ»? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Je veux qu'il dorme.", wrong: ["Je vois qu'il dort.", "Je sais qu'il dort.", "Je veux qu'elle dorme."], ipa: ["ʒə vø kil dɔʁm", "ʒə vwa kil dɔʁ", "ʒə sɛ kil dɔʁ", "ʒə vø kɛl dɔʁm"], why: "veux ទាមទារ subjonctif ដូច្នេះអ្នកឮ m នៅចុង dorme។" }
  - { id: 9, type: listen, prompt: "ប្រាកដ ឬសង្ស័យ? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Je doute qu'elle vienne.", wrong: ["Je dis qu'elle vient.", "Je doute qu'il vienne.", "Je pense qu'elle vient."], ipa: ["ʒə dut kɛl vjɛn", "ʒə di kɛl vjɛ̃", "ʒə dut kil vjɛn", "ʒə pɑ̃s kɛl vjɛ̃"], why: "je doute ប្រាប់ការសង្ស័យ ហើយបន្តដោយ subjonctif vienne។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «ខ្ញុំសង្ឃឹមថាស្អែកមេឃល្អ»។", text: "J'espère qu'il ___ beau demain.", answer: "fera", wrong: ["fasse", "faire", "faisait"], why: "j'espère que ប្រើកាលធម្មតា ហើយ demain ត្រូវនឹងអនាគតកាល។" }
