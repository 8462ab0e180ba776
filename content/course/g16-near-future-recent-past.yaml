id: g16
kind: grammar
level: A1
title: { km: "នឹង ទើបតែ កំពុង", en: "Near future, recent past", fr: "Futur proche, passé récent" }
body: |
  ខ្មែរប្រាប់ពេលដោយដាក់ «នឹង» «ទើបតែ» ឬ «កំពុង» នៅមុខកិរិយាសព្ទ។ បារាំងមានឃ្លាបីដែលធ្វើការដូចគ្នា។ អ្នកបំបែកតែពាក្យដំបូង ដែលអ្នកចេះរួចហើយ រីឯកិរិយាសព្ទសំខាន់នៅជាទម្រង់ដើម។

  | ខ្មែរ | បារាំង | ឧទាហរណ៍ |
  |---|---|---|
  | នឹង | **aller** | **Je vais manger** |
  | កំពុង | **être en train de** | **Je suis en train de manger** |
  | ទើបតែ | **venir de** | **Je viens de manger** |

  ## អនាគតជិត
  **Le futur proche** ប្រើសម្រាប់គម្រោង ឬអ្វីដែលជិតកើតឡើង៖ **Il va pleuvoir** (ជិតភ្លៀងហើយ)។ នៅទីនេះ **aller** លែងមានន័យថា «ទៅ» ដូច្នេះ «ខ្ញុំនឹងទៅ» គឺ **Je vais aller**។ ពេលបដិសេធ៖ **Je ne vais pas sortir**។

  ## កំពុង
  បច្ចុប្បន្នកាលធម្មតាមានន័យ «កំពុង» រួចហើយ។ ប្រើ **en train de** តែពេលចង់សង្កត់ថាកំពុងជាប់ដៃ។

  ## កំហុសដែលជួបញឹកញាប់
  កុំភ្លេច **de** ក្រោយ **venir** ព្រោះន័យនឹងប្រែ៖ **Je viens de manger** គឺ «ខ្ញុំទើបតែញ៉ាំរួច» រីឯ **Je viens manger** គឺ «ខ្ញុំមកញ៉ាំ»។ នៅមុខស្រៈ **de** ក្លាយជា **d'**៖ **Il vient d'arriver**។
phrases:
  - { id: 1, fr: "Je vais téléphoner à ma mère.", km: "ខ្ញុំនឹងទូរសព្ទទៅម្ដាយខ្ញុំ។" }
  - { id: 2, fr: "Il va pleuvoir.", km: "ជិតភ្លៀងហើយ។" }
  - { id: 3, fr: "Nous n'allons pas sortir ce soir.", km: "ល្ងាចនេះយើងនឹងមិនចេញក្រៅទេ។" }
  - { id: 4, fr: "Qu'est-ce que tu vas faire demain ?", km: "ស្អែកឯងនឹងធ្វើអ្វី?" }
  - { id: 5, fr: "Le train vient de partir.", km: "រថភ្លើងទើបតែចេញ។" }
  - { id: 6, fr: "Je viens d'arriver en France.", km: "ខ្ញុំទើបតែមកដល់ប្រទេសបារាំង។" }
  - { id: 7, fr: "Elle est en train de faire la cuisine.", km: "នាងកំពុងធ្វើម្ហូប។" }
  - { id: 8, fr: "Les enfants sont en train de dormir.", km: "ក្មេងៗកំពុងដេក។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ខ្ញុំទើបតែញ៉ាំរួច» ថាម៉េច?", answer: "Je viens de manger.", wrong: ["Je viens manger.", "Je vais manger.", "Je suis en train de manger."], why: "«ទើបតែ» គឺ venir de និងទម្រង់ដើម។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ស្អែកយើងនឹងទៅលេងប៉ារីស»។", text: "Demain, nous ___ visiter Paris.", answer: "allons", wrong: ["venons de", "sommes", "avons"], why: "គម្រោងថ្ងៃស្អែកប្រើ aller និងទម្រង់ដើម។" }
  - { id: 3, type: choice, prompt: "ជ្រើសប្រយោគបដិសេធដែលត្រឹមត្រូវ។", answer: "Il ne va pas venir.", wrong: ["Il ne va venir pas.", "Il va ne venir pas.", "Il ne pas va venir."], why: "ne និង pas គៀបកិរិយាសព្ទដែលបំបែក គឺ va។" }
  - { id: 4, type: choice, prompt: "ជ្រើសទម្រង់របស់កិរិយាសព្ទ។", text: "Vous êtes en train de ___ ?", answer: "travailler", wrong: ["travaillez", "travaille", "travaillons"], why: "ក្រោយ en train de ប្រើទម្រង់ដើម។" }
  - { id: 5, type: typed, prompt: "បំពេញជាអនាគតជិត៖ «ពួកគេនឹងទិញផ្ទះ»។", text: "Ils ___ acheter une maison.", answer: "vont", why: "«នឹង» គឺ aller ហើយជាមួយ ils គឺ vont។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «នាងទើបតែចេញទៅ»។", text: "Elle ___ de sortir.", answer: "vient", accepted: ["vient juste", "vient tout juste", "vient à peine"], why: "«ទើបតែ» គឺ venir de ហើយជាមួយ elle គឺ vient។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «ខ្ញុំកំពុងអាន»។", text: "Je suis en ___ de lire.", answer: "train", why: "«កំពុង» គឺ être en train de ដែលមិនទាក់ទងនឹងរថភ្លើងទេ។" }
  - { id: 8, type: listen, prompt: "រួចហើយ ឬមិនទាន់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il vient de payer.", wrong: ["Il vient payer.", "Il va payer.", "Il veut payer."], ipa: ["il vjɛ̃ də peje", "il vjɛ̃ peje", "il va peje", "il vø peje"], why: "ពាក្យ de ក្រោយ vient ប្រាប់ថាគាត់ទើបតែបង់រួច។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Je vais partir.", wrong: ["Je veux partir.", "Je peux partir.", "Je dois partir."], ipa: ["ʒə vɛ paʁtiʁ", "ʒə vø paʁtiʁ", "ʒə pø paʁtiʁ", "ʒə dwa paʁtiʁ"], why: "vais (នឹង) អានដោយមិនមូលមាត់ រីឯ veux (ចង់) មូលមាត់។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «យើងទើបតែមកដល់»។", text: "Nous venons ___.", answer: "d'arriver", wrong: ["de arriver", "d'arrivons", "à arriver"], why: "de ក្លាយជា d' នៅមុខស្រៈ ហើយកិរិយាសព្ទនៅជាទម្រង់ដើម។" }
