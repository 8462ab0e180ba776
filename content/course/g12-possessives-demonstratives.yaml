id: g12
kind: grammar
level: A1
title: { km: "«របស់ខ្ញុំ» និង «នេះ»", en: "My, your, this, that", fr: "Mon, ton, ce, cette" }
body: |
  ខ្មែរដាក់ម្ចាស់ និងពាក្យចង្អុលនៅក្រោយនាម៖ «ផ្ទះខ្ញុំ» «ផ្ទះនេះ»។ បារាំងដាក់វានៅមុខ ជំនួស **le** ឬ **la**៖ **ma maison, cette maison**។

  ## ប្រាប់ម្ចាស់
  | ម្ចាស់ | នាមប្រុស និងស្រី | ពហុវចនៈ |
  |---|---|---|
  | **je** | **mon, ma** | **mes** |
  | **tu** | **ton, ta** | **tes** |
  | **il, elle** | **son, sa** | **ses** |
  | **nous** | **notre** | **nos** |
  | **vous** | **votre** | **vos** |
  | **ils, elles** | **leur** | **leurs** |

  នៅមុខនាមភេទស្រីដែលផ្ដើមដោយស្រៈ ប្រើ **mon, ton, son** ដើម្បីឱ្យងាយអាន៖ **mon amie, son école**។

  ## ចង្អុលបង្ហាញ
  ពាក្យខាងក្រោមប្រើបានទាំង «នេះ» ទាំង «នោះ»។

  - **ce** មុខនាមភេទប្រុស៖ **ce livre**
  - **cet** មុខនាមភេទប្រុសដែលផ្ដើមដោយសំឡេងស្រៈ៖ **cet hôtel**
  - **cette** មុខនាមភេទស្រី៖ **cette rue**
  - **ces** មុខពហុវចនៈ៖ **ces enfants**

  ## កំហុសដែលជួបញឹកញាប់
  **Son** និង **sa** ដើរតាមភេទរបស់នាមដែលនៅបន្ទាប់ មិនមែនភេទរបស់ម្ចាស់ទេ។ «ម្ដាយគាត់» គឺ **sa mère** ហើយ «ឪពុកគាត់» គឺ **son père** ទោះ «គាត់» ជាប្រុស ឬស្រីក៏ដោយ។
phrases:
  - { id: 1, fr: "Voici mon père et ma mère.", km: "នេះជាឪពុក និងម្ដាយខ្ញុំ។" }
  - { id: 2, fr: "Où sont tes clés ?", km: "កូនសោឯងនៅឯណា?" }
  - { id: 3, fr: "Paul cherche sa valise.", km: "ប៉ូលរកវ៉ាលីរបស់គាត់។" }
  - { id: 4, fr: "Marie aime son travail.", km: "ម៉ារីស្រឡាញ់ការងាររបស់នាង។" }
  - { id: 5, fr: "Quelle est votre adresse ?", km: "តើអាសយដ្ឋានរបស់លោកនៅឯណា?" }
  - { id: 6, fr: "Leurs enfants sont dans notre jardin.", km: "កូនៗរបស់ពួកគាត់នៅក្នុងសួនរបស់យើង។" }
  - { id: 7, fr: "Cet hôtel est dans cette rue.", km: "សណ្ឋាគារនោះនៅតាមផ្លូវនេះ។" }
  - { id: 8, fr: "Ces fleurs sont pour mon amie.", km: "ផ្កាទាំងនេះសម្រាប់មិត្តស្រីរបស់ខ្ញុំ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ប៉ូលរស់នៅជាមួយម្ដាយគាត់»។", text: "Paul habite avec ___ mère.", answer: "sa", wrong: ["son", "ses", "leurs"], why: "mère ជាភេទស្រី ដូច្នេះប្រើ sa ទោះប៉ូលជាប្រុសក៏ដោយ។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «នេះជាសាលារបស់ខ្ញុំ»។", text: "C'est ___ école.", answer: "mon", wrong: ["ma", "mes", "moi"], why: "école ជាភេទស្រី តែផ្ដើមដោយស្រៈ ដូច្នេះប្រើ mon។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «បុរសនេះជាគ្រូពេទ្យ»។", text: "___ homme est médecin.", answer: "Cet", wrong: ["Ce", "Cette", "Ces"], why: "homme ជាភេទប្រុសដែលផ្ដើមដោយសំឡេងស្រៈ។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ពួកគាត់ស្រឡាញ់កូនៗរបស់ខ្លួន»។", text: "Ils aiment ___ enfants.", answer: "leurs", wrong: ["leur", "ses", "son"], why: "ម្ចាស់ច្រើននាក់ ហើយកូនក៏ច្រើន ដូច្នេះប្រើ leurs។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «ម៉ារីរកកង់របស់នាង»។", text: "Marie cherche ___ vélo.", answer: "son", why: "vélo ជាភេទប្រុស ដូច្នេះប្រើ son ទោះម្ចាស់ជាស្ត្រីក៏ដោយ។" }
  - { id: 6, type: typed, prompt: "បំពេញដោយគួរសម៖ «នេះលិខិតឆ្លងដែនរបស់លោក»។", text: "Voici ___ passeport, monsieur.", answer: "votre", why: "របស់មួយដែលជារបស់ vous ប្រើ votre។" }
  - { id: 7, type: typed, prompt: "សរសេរពាក្យចង្អុល៖ «ខ្ញុំចូលចិត្តផ្ទះនេះ»។", text: "J'aime ___ maison.", answer: "cette", why: "maison ជាភេទស្រី ដូច្នេះប្រើ cette។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮអ្វី?", answer: "mes frères", wrong: ["mon frère", "tes frères", "nos frères"], ipa: ["me fʁɛʁ", "mɔ̃ fʁɛʁ", "te fʁɛʁ", "no fʁɛʁ"], why: "mes ប្រាប់ថាជារបស់ខ្ញុំ ហើយមានច្រើននាក់។" }
  - { id: 9, type: listen, prompt: "មួយ ឬច្រើន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "ce livre", wrong: ["ces livres", "son livre", "sept livres"], ipa: ["sə livʁ", "se livʁ", "sɔ̃ livʁ", "sɛt livʁ"], why: "ce អានដោយមូលមាត់ ហើយចង្អុលសៀវភៅតែមួយ។" }
  - { id: 10, type: listen, prompt: "តើជាឡានរបស់នរណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "notre voiture", wrong: ["votre voiture", "leur voiture", "nos voitures"], ipa: ["nɔtʁə vwatyʁ", "vɔtʁə vwatyʁ", "lœʁ vwatyʁ", "no vwatyʁ"], why: "notre voiture គឺឡានមួយរបស់យើង។" }
