id: g33
kind: grammar
level: B1
title: { km: "ការសន្មត៖ «បើសិនជា»", en: "Si + imparfait", fr: "Si et l'imparfait" }
body: |
  «បើខ្ញុំមានលុយ ខ្ញុំទិញផ្ទះ»។ ក្នុងភាសាខ្មែរ ប្រយោគនេះអាចជាគម្រោងពិត ឬគ្រាន់តែជាការស្រមៃ អាស្រ័យលើបរិបទ។ បារាំងបង្ខំឱ្យអ្នកជ្រើស ដោយប្ដូរកាលទាំងសងខាង។

  | ន័យ | ក្រោយ **si** | លទ្ធផល |
  |---|---|---|
  | អាចកើតមាន | **si j'ai** | **j'achèterai** |
  | ស្រមៃ | **si j'avais** | **j'achèterais** |

  ## ទម្រង់អតីត តែន័យបច្ចុប្បន្ន
  នៅទីនេះ **imparfait** មិននិយាយពីអតីតកាលទេ។ វាដូចពាក្យ «ឧបមាថា»៖ **Si j'avais une voiture** បញ្ជាក់ថា តាមពិតឥឡូវនេះខ្ញុំគ្មានឡានទេ។ ផ្នែកលទ្ធផលប្រើ **conditionnel** ហើយអាចនៅមុន ឬក្រោយក៏បាន៖ **Je viendrais si je pouvais**។

  ## បបួល និងប្រាថ្នា
  - **Et si on sortait ?** ចុះបើយើងចេញដើរលេង?
  - **Si seulement il était là !** បើគាត់នៅទីនេះ មិនដឹងល្អយ៉ាងណាទេ!

  ## កំហុសដែលជួបញឹកញាប់
  កុំដាក់ **conditionnel** ទាំងសងខាង។ ក្នុងផ្នែកដែលផ្ដើមដោយ **si** (បើ) មិនប្រើទាំងអនាគតកាល ទាំង **conditionnel**។
phrases:
  - { id: 1, fr: "Si j'avais de l'argent, j'achèterais une maison.", km: "បើសិនជាខ្ញុំមានលុយ ខ្ញុំនឹងទិញផ្ទះមួយ។" }
  - { id: 2, fr: "Si j'étais toi, j'accepterais.", km: "បើខ្ញុំជាឯង ខ្ញុំយល់ព្រមហើយ។" }
  - { id: 3, fr: "Je viendrais si je pouvais.", km: "បើសិនជាមកបាន ខ្ញុំមកហើយ។" }
  - { id: 4, fr: "Que feriez-vous si vous perdiez votre passeport ?", km: "ឧបមាថាលោកបាត់លិខិតឆ្លងដែន តើលោកនឹងធ្វើដូចម្ដេច?" }
  - { id: 5, fr: "Si le billet était moins cher, nous irions au Cambodge chaque année.", km: "បើសិនជាសំបុត្រថោកជាងនេះ យើងនឹងទៅកម្ពុជារាល់ឆ្នាំ។" }
  - { id: 6, fr: "S'il ne pleuvait pas, les enfants joueraient dehors.", km: "បើកុំតែភ្លៀង ក្មេងៗលេងនៅខាងក្រៅហើយ។" }
  - { id: 7, fr: "Et si on allait au restaurant ?", km: "ចុះបើយើងទៅញ៉ាំនៅហាងវិញ?" }
  - { id: 8, fr: "Si seulement ma famille était là !", km: "បើគ្រួសារខ្ញុំនៅទីនេះ មិនដឹងល្អយ៉ាងណាទេ!" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសទម្រង់ក្រោយ si។", text: "Si j'___ le temps, je ferais du sport.", answer: "avais", wrong: ["aurais", "aurai", "avait"], why: "ការស្រមៃប្រើ si និង imparfait៖ si j'avais។" }
  - { id: 2, type: choice, prompt: "តាមពិតគាត់នៅឆ្ងាយ។ ជ្រើសលទ្ធផលដែលស្រមៃ។", text: "S'il habitait ici, on se ___ demain.", answer: "verrait", wrong: ["verra", "voit", "verrais"], why: "លទ្ធផលនៃការស្រមៃប្រើ conditionnel ហើយ on យក -ait។" }
  - { id: 3, type: choice, prompt: "មើលកាលក្នុងផ្នែកលទ្ធផល រួចបំពេញ។", text: "Si tu ___ maintenant, tu arriveras à l'heure.", answer: "pars", wrong: ["partais", "partirais", "partiras"], why: "លទ្ធផលជាអនាគតកាល ដូច្នេះក្រោយ si ប្រើបច្ចុប្បន្នកាល។" }
  - { id: 4, type: choice, prompt: "តើប្រយោគនេះប្រាប់ការពិតអ្វី?", text: "Si j'avais une voiture, je t'emmènerais.", answer: "Je n'ai pas de voiture.", wrong: ["J'ai une voiture.", "Je vais t'emmener en voiture.", "Je t'ai emmené en voiture."], why: "si j'avais ស្រមៃអ្វីដែលផ្ទុយពីការពិតឥឡូវនេះ។" }
  - { id: 5, type: typed, prompt: "បំពេញការស្រមៃ៖ «ឧបមាថាយើងជាអ្នកមាន»។", text: "Si nous ___ (être) riches, nous voyagerions.", answer: "étions", why: "ក្រោយ si ប្រើ imparfait៖ nous étions។" }
  - { id: 6, type: typed, prompt: "បំពេញលទ្ធផលនៃការស្រមៃ។", text: "Si tu buvais moins de café, tu ___ (dormir) mieux.", answer: "dormirais", why: "ផ្នែកលទ្ធផលប្រើ conditionnel៖ dormir និង -ais។" }
  - { id: 7, type: typed, prompt: "បបួលមិត្ត ដោយប្រើ imparfait។", text: "Et si on ___ (faire) une pause ?", answer: "faisait", why: "et si on និង imparfait ជារបៀបបបួលដ៏ទន់ភ្លន់។" }
  - { id: 8, type: listen, prompt: "ពិត ឬស្រមៃ? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "si tu voulais", wrong: ["si tu veux", "si tu pouvais", "si tu venais"], ipa: ["si ty vulɛ", "si ty vø", "si ty puvɛ", "si ty vənɛ"], why: "voulais ជា imparfait របស់ vouloir៖ «បើសិនជាឯងចង់»។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮលទ្ធផលណា?", answer: "Elle viendrait.", wrong: ["Elle viendra.", "Elle venait.", "Elle vendrait."], ipa: ["ɛl vjɛ̃dʁɛ", "ɛl vjɛ̃dʁa", "ɛl vənɛ", "ɛl vɑ̃dʁɛ"], why: "គល់ viendr- និងកន្ទុយ -ait ជា conditionnel របស់ venir។" }
  - { id: 10, type: choice, prompt: "តើប្រយោគណាត្រឹមត្រូវ?", answer: "Si je savais, je te le dirais.", wrong: ["Si je saurais, je te le dirais.", "Si je saurais, je te le disais.", "Si je saurai, je te le dirai."], why: "imparfait នៅក្រោយ si ហើយ conditionnel នៅផ្នែកលទ្ធផល។" }
