id: g27
kind: grammar
level: A2
title: { km: "អនាគតកាល និង «បើ»", en: "Future, si + present", fr: "Le futur simple" }
body: |
  ខ្មែរដាក់ «នឹង» នៅមុខកិរិយាសព្ទ។ ក្នុង **futur simple** ន័យ «នឹង» ស្ថិតនៅកន្ទុយវិញ៖ **je partirai**។ គេប្រើវាសម្រាប់ការសន្យា ការព្យាករ និងគម្រោងឆ្ងាយ រីឯ **je vais partir** ប្រើច្រើនសម្រាប់រឿងដែលជិតមកដល់។

  ## របៀបបង្កើត
  យកទម្រង់ដើមទាំងមូល ហើយថែមកន្ទុយដែលស្រដៀងនឹង **avoir**។ កិរិយាសព្ទ **-re** បាត់ **e**៖ **je prendrai**។

  | ឯកវចនៈ | ពហុវចនៈ |
  |---|---|
  | **je parlerai** | **nous parlerons** |
  | **tu parleras** | **vous parlerez** |
  | **il parlera** | **ils parleront** |

  ## គល់ពាក្យពិសេស
  | ទម្រង់ដើម | អនាគត |
  |---|---|
  | **être, avoir** | **je serai, j'aurai** |
  | **aller, faire** | **j'irai, je ferai** |
  | **venir, voir** | **je viendrai, je verrai** |
  | **pouvoir, devoir** | **je pourrai, je devrai** |

  ## «បើ… នឹង…»
  «បើភ្លៀង ខ្ញុំនឹងនៅផ្ទះ»។ ដូចខ្មែរដែរ គេប្រើអនាគតកាលតែក្នុងផ្នែកលទ្ធផលប៉ុណ្ណោះ៖ **S'il pleut, je resterai à la maison**។ **Si** ក្លាយជា **s'** តែនៅមុខ **il** និង **ils**។

  ## កំហុសដែលជួបញឹកញាប់
  កុំប្រើអនាគតក្រោយ **si** ដែលមានន័យថា «បើ»។ ផ្ទុយទៅវិញ ក្រោយ **quand** (ពេល) ត្រូវប្រើ៖ **Quand je serai à Paris, je t'appellerai**។
phrases:
  - { id: 1, fr: "Un jour, je parlerai bien français.", km: "ថ្ងៃណាមួយ ខ្ញុំនឹងនិយាយបារាំងបានល្អ។" }
  - { id: 2, fr: "L'année prochaine, nous irons au Cambodge.", km: "ឆ្នាំក្រោយ យើងនឹងទៅកម្ពុជា។" }
  - { id: 3, fr: "Demain, il fera beau.", km: "ស្អែក មេឃនឹងស្រឡះល្អ។" }
  - { id: 4, fr: "Vous aurez la réponse lundi.", km: "លោកនឹងបានចម្លើយនៅថ្ងៃចន្ទ។" }
  - { id: 5, fr: "Ils finiront leurs études en juin.", km: "ពួកគេនឹងបញ្ចប់ការសិក្សានៅខែមិថុនា។" }
  - { id: 6, fr: "S'il pleut, on prendra un taxi.", km: "បើភ្លៀង យើងនឹងជិះតាក់ស៊ី។" }
  - { id: 7, fr: "Si j'ai le temps, je viendrai.", km: "បើខ្ញុំមានពេល ខ្ញុំនឹងមក។" }
  - { id: 8, fr: "Quand tu seras grand, tu comprendras.", km: "ពេលកូនធំឡើង កូននឹងយល់។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «បើឯងមក ខ្ញុំនឹងសប្បាយចិត្ត»។", text: "Si tu ___, je serai content.", answer: "viens", wrong: ["viendras", "venir", "viendra"], why: "ក្រោយ si ដែលមានន័យថា «បើ» ប្រើបច្ចុប្បន្នកាល។" }
  - { id: 2, type: choice, prompt: "ជ្រើស futur simple របស់ aller។", text: "Cet été, elle ___ à la mer.", answer: "ira", wrong: ["allera", "aura", "iras"], why: "aller មានគល់ពិសេស ir- ហើយ elle យកកន្ទុយ -a។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ពេលខ្ញុំមានលុយ ខ្ញុំនឹងទិញផ្ទះ»។", text: "Quand j'___ de l'argent, j'achèterai une maison.", answer: "aurai", wrong: ["avais", "avoir", "aura"], why: "ក្រោយ quand ដែលនិយាយពីអនាគត ត្រូវប្រើអនាគតកាល។" }
  - { id: 4, type: choice, prompt: "ជ្រើស futur simple របស់ pouvoir។", text: "Vous ___ partir à midi.", answer: "pourrez", wrong: ["pouvoirez", "pouviez", "pourront"], why: "គល់អនាគតរបស់ pouvoir គឺ pourr-។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជា futur simple។", text: "Nous ___ (arriver) demain.", answer: "arriverons", why: "ទម្រង់ដើម arriver ថែមកន្ទុយ -ons។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជា futur simple។", text: "Je ___ (être) là à huit heures.", answer: "serai", why: "គល់អនាគតរបស់ être គឺ ser- ហើយ je យក -ai។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជា futur simple។", text: "Ils ___ (prendre) l'avion.", answer: "prendront", why: "prendre បាត់ e រួចថែម -ont។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮកិរិយាសព្ទណា?", answer: "il fera", wrong: ["il sera", "il verra", "il aura"], ipa: ["il fəʁa", "il səʁa", "il vɛʁa", "il ɔʁa"], why: "fera ផ្ដើមដោយ f ហើយមកពី faire។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮទម្រង់កាលមួយណា?", answer: "nous partirons", wrong: ["nous partons", "nous partions", "nous sommes partis"], ipa: ["nu paʁtiʁɔ̃", "nu paʁtɔ̃", "nu paʁtjɔ̃", "nu sɔm paʁti"], why: "សំឡេង r នៅជាប់មុខកន្ទុយជាសញ្ញានៃអនាគតកាល។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «បើនាងឈឺ នាងនឹងនៅផ្ទះ»។", text: "___ est malade, elle restera chez elle.", answer: "Si elle", wrong: ["S'elle", "S'il", "Si il"], why: "si មិនបាត់ស្រៈនៅមុខ elle ទេ។" }
