id: g34
kind: grammar
level: B1
title: { km: "ទម្រង់ subjonctif", en: "Subjunctive: il faut que", fr: "Le subjonctif" }
body: |
  ក្នុង «ម៉ែចង់ឱ្យកូនមក» ពាក្យ «ឱ្យ» បង្ហាញថា ការមកនោះជាបំណង មិនទាន់ជាការពិតទេ។ បារាំងប្រើ **que** ហើយប្ដូរកិរិយាសព្ទទៅជាទម្រង់មួយហៅថា **subjonctif**។ ឃ្លាដែលប្រើវាច្រើនជាងគេគឺ **il faut que** (ត្រូវតែ)៖ **Il faut que tu viennes**។

  ## របៀបបង្កើត
  យកទម្រង់ **ils** នៃបច្ចុប្បន្នកាល ដក **-ent** រួចថែម **-e, -es, -e, -ent**។ ចំពោះ **nous** និង **vous** ទម្រង់ដូច **imparfait**។

  | ប្រធាន | **finir** | **prendre** |
  |---|---|---|
  | **je, il** | **finisse** | **prenne** |
  | **tu** | **finisses** | **prennes** |
  | **nous** | **finissions** | **prenions** |
  | **vous** | **finissiez** | **preniez** |
  | **ils** | **finissent** | **prennent** |

  ## ទម្រង់ពិសេស
  - **être**៖ **que je sois, qu'il soit, que nous soyons, que vous soyez**
  - **avoir**៖ **que j'aie, qu'il ait, que nous ayons, que vous ayez**
  - **aller**៖ **que j'aille, que nous allions**
  - **faire**៖ **que je fasse, que nous fassions**
  - **pouvoir**៖ **que je puisse, que nous puissions**
  - **savoir**៖ **que je sache, que nous sachions**

  ## កំហុសដែលជួបញឹកញាប់
  **Il faut que je parle** មើលទៅដូចបច្ចុប្បន្នកាល ដូច្នេះយើងងាយភ្លេចប្ដូរកិរិយាសព្ទផ្សេងទៀត។ ត្រូវនិយាយ **Il faut que je parte** ដោយឱ្យឮសំឡេង **t**។ បើមិនបញ្ជាក់ថានរណាទេ ប្រើទម្រង់ដើម៖ **Il faut partir**។
phrases:
  - { id: 1, fr: "Il faut que je parte.", km: "ខ្ញុំត្រូវតែទៅហើយ។" }
  - { id: 2, fr: "Il faut que tu finisses tes devoirs.", km: "កូនត្រូវធ្វើកិច្ចការសាលាឱ្យហើយ។" }
  - { id: 3, fr: "Il faut qu'elle prenne ses médicaments.", km: "គាត់ត្រូវតែលេបថ្នាំ។" }
  - { id: 4, fr: "Il faut que nous parlions.", km: "យើងត្រូវតែនិយាយគ្នា។" }
  - { id: 5, fr: "Il faut que vous soyez à l'heure.", km: "លោកត្រូវមកឱ្យទាន់ម៉ោង។" }
  - { id: 6, fr: "Il faut que j'aille à la banque.", km: "ខ្ញុំត្រូវទៅធនាគារ។" }
  - { id: 7, fr: "Il ne faut pas que le bébé ait froid.", km: "មិនត្រូវទុកឱ្យទារករងាទេ។" }
  - { id: 8, fr: "Mes parents veulent que je fasse des études.", km: "ឪពុកម្ដាយចង់ឱ្យខ្ញុំរៀនសូត្របន្ត។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសទម្រង់របស់ venir។", text: "Il faut que tu ___ demain.", answer: "viennes", wrong: ["viens", "viendras", "venir"], why: "ils viennent ផ្ដល់គល់ vienn- រួចថែម -es។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ខ្ញុំត្រូវទៅប្រៃសណីយ៍»។", text: "Il faut que j'___ à la poste.", answer: "aille", wrong: ["aie", "irai", "alle"], why: "aille មកពី aller រីឯ aie មកពី avoir។" }
  - { id: 3, type: choice, prompt: "ជ្រើសទម្រង់របស់ signer។", text: "Il faut que vous ___ ici.", answer: "signiez", wrong: ["signez", "signerez", "signer"], why: "ជាមួយ vous កន្ទុយ subjonctif គឺ -iez។" }
  - { id: 4, type: choice, prompt: "នេះជាច្បាប់សម្រាប់មនុស្សទូទៅ។ ជ្រើសទម្រង់ដែលត្រូវ។", text: "Il faut ___ un billet.", answer: "avoir", wrong: ["ait", "ayez", "aie"], why: "គ្មាន que និងគ្មានប្រធានថ្មី ដូច្នេះប្រើទម្រង់ដើម។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជា subjonctif។", text: "Il faut que je ___ (faire) les courses.", answer: "fasse", why: "faire មានគល់ពិសេស fass-។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជា subjonctif។", text: "Il faut que le dossier ___ (être) complet.", answer: "soit", why: "subjonctif របស់ être ជាមួយ il គឺ soit។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជា subjonctif។", text: "Il faut qu'elle ___ (choisir).", answer: "choisisse", why: "ils choisissent ផ្ដល់គល់ choisiss- រួចថែម -e។" }
  - { id: 8, type: listen, prompt: "តើគាត់ត្រូវធ្វើអ្វី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il faut qu'il parte.", wrong: ["Il faut qu'il parle.", "Il faut qu'elle parte.", "Il faut qu'il sorte."], ipa: ["il fo kil paʁt", "il fo kil paʁl", "il fo kɛl paʁt", "il fo kil sɔʁt"], why: "parte ជា subjonctif របស់ partir ដែលឮ t នៅចុង។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮកិរិយាសព្ទណា?", answer: "que je sache", wrong: ["que je fasse", "que je sois", "que je puisse"], ipa: ["kə ʒə saʃ", "kə ʒə fas", "kə ʒə swa", "kə ʒə pɥis"], why: "sache ជា subjonctif របស់ savoir (ដឹង)។" }
  - { id: 10, type: typed, prompt: "បំបែកកិរិយាសព្ទជា subjonctif។", text: "Il faut que nous ___ (prendre) le train.", answer: "prenions", why: "ជាមួយ nous ទម្រង់ដូច imparfait៖ prenions។" }
