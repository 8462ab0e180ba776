id: g37
kind: grammar
level: B1
title: { km: "អ្វីដែល មួយណាដែល", en: "Dont, ce qui, celui, lequel", fr: "Dont, ce qui, celui, lequel" }
body: |
  ខ្មែរថា «មិត្តដែលខ្ញុំធ្វើការជាមួយ» ដោយទុកធ្នាក់នៅចុង។ បារាំងត្រូវលើកធ្នាក់នោះមកដាក់ត្រង់ពាក្យ «ដែល»។ ដូច្នេះមុនជ្រើសពាក្យ ត្រូវដឹងថាកិរិយាសព្ទប្រើធ្នាក់អ្វី។

  ## ពេលមានធ្នាក់
  បើធ្នាក់ជា **de** ដូចក្នុង **parler de, avoir besoin de, avoir peur de** ប្រើ **dont**៖ **le papier dont j'ai besoin**។ វាក៏ប្រាប់ម្ចាស់ដែរ៖ **un ami dont le père est médecin**។

  ក្រោយធ្នាក់ផ្សេងទៀត ប្រើ **lequel** តាមភេទ និងចំនួន៖ **la table sur laquelle j'écris**។ សម្រាប់មនុស្ស គេច្រើនប្រើ **qui**៖ **l'ami avec qui je travaille**។ **À** និង **lequel** រួមជា **auquel**។

  ## «មួយណា» និង «មួយដែល»
  | នាម | មួយណា | មួយដែល |
  |---|---|---|
  | ប្រុស | **lequel** | **celui** |
  | ស្រី | **laquelle** | **celle** |
  | ប្រុសច្រើន | **lesquels** | **ceux** |
  | ស្រីច្រើន | **lesquelles** | **celles** |

  **Celui** មិនឈរតែឯងទេ៖ **celui-ci** (មួយនេះ) **celui de Paul** (មួយរបស់ប៉ូល) **celui que je veux** (មួយដែលខ្ញុំចង់បាន)។

  ## «អ្វីដែល»
  ពេលគ្មាននាមនៅខាងមុខ ដាក់ **ce** ជំនួស៖ **ce qui me plaît** (ប្រធាន) **ce que je veux** (កម្មបទ) **ce dont j'ai besoin** (មាន **de**)។

  ## កំហុសដែលជួបញឹកញាប់
  «ត្រូវការ» គ្មានធ្នាក់ក្នុងភាសាខ្មែរ ដូច្នេះយើងងាយប្រើ **que** ជំនួស **dont**។ ហើយពេលប្រើ **dont** រួច កុំថែម **de** ឬ **en** ទៀត។
phrases:
  - { id: 1, fr: "Voici le document dont vous avez besoin.", km: "នេះជាឯកសារដែលលោកត្រូវការ។" }
  - { id: 2, fr: "J'ai une amie dont le mari est cuisinier.", km: "ខ្ញុំមានមិត្តម្នាក់ដែលប្ដីនាងជាចុងភៅ។" }
  - { id: 3, fr: "Ce qui me manque, c'est ma famille.", km: "អ្វីដែលខ្ញុំនឹក គឺគ្រួសារ។" }
  - { id: 4, fr: "Je ne comprends pas ce que vous dites.", km: "ខ្ញុំមិនយល់អ្វីដែលលោកនិយាយទេ។" }
  - { id: 5, fr: "Il y a deux robes. Laquelle préfères-tu ?", km: "មានរ៉ូបពីរ។ ឯងចូលចិត្តមួយណាជាង?" }
  - { id: 6, fr: "Je préfère celle qui est à gauche.", km: "ខ្ញុំចូលចិត្តមួយដែលនៅខាងឆ្វេង។" }
  - { id: 7, fr: "Ce n'est pas mon sac, c'est celui de Paul.", km: "នេះមិនមែនកាបូបខ្ញុំទេ គឺរបស់ប៉ូល។" }
  - { id: 8, fr: "C'est l'entreprise pour laquelle je travaille.", km: "នេះជាក្រុមហ៊ុនដែលខ្ញុំធ្វើការឱ្យ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «រឿងដែលខ្ញុំបាននិយាយប្រាប់ឯង»។", text: "C'est le film ___ je t'ai parlé.", answer: "dont", wrong: ["que", "qui", "lequel"], why: "គេនិយាយ parler de អ្វីមួយ ដូច្នេះប្រើ dont។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ប្រាប់ខ្ញុំពីអ្វីដែលឯងចង់បាន»។", text: "Dis-moi ___ tu veux.", answer: "ce que", wrong: ["ce qui", "ce dont", "dont"], why: "«អ្វី» ជាកម្មបទផ្ទាល់របស់ veux ដូច្នេះប្រើ ce que។" }
  - { id: 3, type: choice, prompt: "ជ្រើសពាក្យជំនួស la moto។", text: "Ma moto est en panne, je prends ___ de mon frère.", answer: "celle", wrong: ["celui", "cette", "laquelle"], why: "moto ជាភេទស្រីឯកវចនៈ ដូច្នេះប្រើ celle de។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «នេះជាមូលហេតុដែលខ្ញុំចាកចេញ»។", text: "C'est la raison pour ___ je pars.", answer: "laquelle", wrong: ["lequel", "dont", "que"], why: "ក្រោយធ្នាក់ pour នាមភេទស្រី raison ត្រូវការ laquelle។" }
  - { id: 5, type: typed, prompt: "សរសេរ qui, que ឬ dont។", text: "Prends tout ce ___ tu as besoin.", answer: "dont", why: "avoir besoin ប្រើ de ដូច្នេះត្រូវការ dont។" }
  - { id: 6, type: typed, prompt: "សរសេរ qui, que ឬ dont។", text: "Ce ___ est difficile, c'est la prononciation.", answer: "qui", why: "«អ្វី» ជាប្រធានរបស់ est ដូច្នេះប្រើ ce qui។" }
  - { id: 7, type: typed, prompt: "សរសេរទម្រង់របស់ celui ដែលជំនួស les enfants។", text: "Ce ne sont pas mes enfants, ce sont ___ de ma sœur.", answer: "ceux", why: "ភេទប្រុសពហុវចនៈរបស់ celui គឺ ceux។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ពាក្យដំបូង។ តើអ្នកឮអ្វី?", answer: "celle que j'aime", wrong: ["celui que j'aime", "ce que j'aime", "celle qui m'aime"], ipa: ["sɛl kə ʒɛm", "səlɥi kə ʒɛm", "sə kə ʒɛm", "sɛl ki mɛm"], why: "celle ជំនួសនាមភេទស្រី ហើយ que j'aime គឺ «ដែលខ្ញុំស្រឡាញ់»។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮសំណួរណា?", answer: "Tu veux lequel ?", wrong: ["Tu veux laquelle ?", "Tu veux lesquels ?", "Tu veux celui-là ?"], ipa: ["ty vø ləkɛl", "ty vø lakɛl", "ty vø lekɛl", "ty vø səlɥi la"], why: "lequel សួរ «មួយណា» សម្រាប់នាមភេទប្រុសមួយ។" }
  - { id: 10, type: choice, prompt: "តើ «មិត្តដែលខ្ញុំធ្វើការជាមួយ» សរសេរបែបណាទើបត្រូវ?", answer: "l'ami avec qui je travaille", wrong: ["l'ami qui je travaille avec", "l'ami dont je travaille", "l'ami avec que je travaille"], why: "ធ្នាក់ avec ត្រូវមកនៅមុខ qui មិននៅចុងដូចខ្មែរទេ។" }
