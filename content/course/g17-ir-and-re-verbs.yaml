id: g17
kind: grammar
level: A2
title: { km: "បច្ចុប្បន្នកាល៖ -ir, -re", en: "-ir and -re verbs", fr: "Les verbes en -ir et -re" }
body: |
  ខ្មែរញែក «គាត់ចេញ» និង «ពួកគាត់ចេញ» ដោយពាក្យ «ពួក»។ ក្នុងភាសាបារាំង **il** និង **ils** អានដូចគ្នា ប៉ុន្តែកិរិយាសព្ទក្រុមនេះជួយយើង៖ ឯកវចនៈមានទម្រង់ខ្លី ហើយពហុវចនៈមានព្យញ្ជនៈមួយឮថែម។

  ## កន្ទុយដូចគ្នា តែពីរក្រុម
  | ប្រធាន | **finir** | **partir** |
  |---|---|---|
  | **je, tu** | **finis** | **pars** |
  | **il, elle** | **finit** | **part** |
  | **nous** | **finissons** | **partons** |
  | **vous** | **finissez** | **partez** |
  | **ils, elles** | **finissent** | **partent** |

  **Choisir** (ជ្រើស) **remplir** (បំពេញ) និង **réussir** (ជោគជ័យ) ថែម **-iss-** ដូច **finir** (បញ្ចប់)។ រីឯ **sortir** (ចេញក្រៅ) **dormir** (ដេក) និង **servir** (បម្រើ) បាត់ព្យញ្ជនៈនៅឯកវចនៈដូច **partir**៖ **je sors, je dors, je sers**។

  ## ក្រុមទីបី
  **Attendre** (រង់ចាំ) បំបែកជា **j'attends, tu attends, il attend, nous attendons, vous attendez, ils attendent**។ **Répondre**, **vendre** និង **descendre** ក៏ដូចគ្នា។

  ## កិរិយាសព្ទដែលត្រូវចាំ
  - **lire** (អាន)៖ **je lis, nous lisons**
  - **écrire** (សរសេរ)៖ **j'écris, nous écrivons**
  - **mettre** (ដាក់)៖ **je mets, nous mettons**
  - **boire** (ផឹក)៖ **je bois, nous buvons, ils boivent**

  ## កំហុសដែលជួបញឹកញាប់
  កុំថែម **-iss-** ឱ្យកិរិយាសព្ទ **-ir** ទាំងអស់។ ពេលរៀនពាក្យថ្មី ចូរទន្ទេញទម្រង់ **je** និង **nous** ជាមួយគ្នា។
phrases:
  - { id: 1, fr: "Je finis le travail à cinq heures.", km: "ខ្ញុំចេញពីធ្វើការនៅម៉ោងប្រាំ។" }
  - { id: 2, fr: "Vous choisissez quel plat ?", km: "លោកជ្រើសម្ហូបមួយណា?" }
  - { id: 3, fr: "Le train part à huit heures.", km: "រថភ្លើងចេញនៅម៉ោងប្រាំបី។" }
  - { id: 4, fr: "Les enfants dorment déjà.", km: "ក្មេងៗដេកលក់ហើយ។" }
  - { id: 5, fr: "J'attends ma sœur devant la gare.", km: "ខ្ញុំរង់ចាំបងស្រីនៅមុខស្ថានីយ។" }
  - { id: 6, fr: "Elle ne répond pas au téléphone.", km: "នាងមិនលើកទូរសព្ទទេ។" }
  - { id: 7, fr: "Nous écrivons à nos parents.", km: "យើងសរសេរសំបុត្រទៅឪពុកម្ដាយ។" }
  - { id: 8, fr: "Il lit le journal et il boit du thé.", km: "គាត់អានកាសែត ហើយផឹកតែ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសបច្ចុប្បន្នកាលរបស់ finir។", text: "Nous ___ à midi.", answer: "finissons", wrong: ["finons", "finissez", "finit"], why: "finir ថែម -iss- នៅពហុវចនៈ រួចកន្ទុយ -ons។" }
  - { id: 2, type: choice, prompt: "ជ្រើសបច្ចុប្បន្នកាលរបស់ partir។", text: "Vous ___ demain ?", answer: "partez", wrong: ["partissez", "parsez", "partent"], why: "partir មិនថែម -iss- ទេ៖ vous partez។" }
  - { id: 3, type: choice, prompt: "ជ្រើសបច្ចុប្បន្នកាលរបស់ vendre។", text: "Elle ___ des fruits.", answer: "vend", wrong: ["vends", "vent", "vendent"], why: "ជាមួយ il ឬ elle កិរិយាសព្ទនេះបញ្ចប់ត្រឹម d។" }
  - { id: 4, type: choice, prompt: "ជ្រើសបច្ចុប្បន្នកាលរបស់ boire។", text: "Vous ___ du café ?", answer: "buvez", wrong: ["boivez", "boivent", "boisez"], why: "ជាមួយ nous និង vous គល់ពាក្យរបស់ boire ក្លាយជា buv-។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Je ___ (dormir) bien.", answer: "dors", why: "នៅឯកវចនៈ dormir បាត់អក្សរ m៖ je dors។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Ils ___ (remplir) le formulaire.", answer: "remplissent", why: "remplir បំបែកដូច finir ដោយថែម -iss-។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជាបច្ចុប្បន្នកាល។", text: "Tu ___ (attendre) le bus ?", answer: "attends", why: "ដក -re ចេញ រួចថែម -s សម្រាប់ tu។" }
  - { id: 8, type: listen, prompt: "ម្នាក់ ឬច្រើននាក់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "ils finissent", wrong: ["il finit", "il choisit", "ils choisissent"], ipa: ["il finis", "il fini", "il ʃwazi", "il ʃwazis"], why: "សំឡេង s នៅចុង finissent ប្រាប់ថាជាពហុវចនៈ។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "elle sort", wrong: ["elles sortent", "elle dort", "elles dorment"], ipa: ["ɛl sɔʁ", "ɛl sɔʁt", "ɛl dɔʁ", "ɛl dɔʁm"], why: "sort គ្មានសំឡេង t នៅចុង ដូច្នេះមានតែម្នាក់។" }
  - { id: 10, type: listen, prompt: "ស្ដាប់ចុងកិរិយាសព្ទ។ តើអ្នកឮអ្វី?", answer: "ils répondent", wrong: ["il répond", "il descend", "ils descendent"], ipa: ["il ʁepɔ̃d", "il ʁepɔ̃", "il desɑ̃", "il desɑ̃d"], why: "អក្សរ d របស់ répondre ឮតែនៅពហុវចនៈ។" }
