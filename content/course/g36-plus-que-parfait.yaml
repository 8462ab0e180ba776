id: g36
kind: grammar
level: B1
title: { km: "អតីតកាលមុនអតីតកាល", en: "Pluperfect and agreement", fr: "Le plus-que-parfait" }
body: |
  «ពេលខ្ញុំទៅដល់ រថភ្លើងចេញបាត់ទៅហើយ»។ ពាក្យ «បាត់ទៅហើយ» ឬ «រួចហើយ» ប្រាប់ថារឿងមួយកើតមុនរឿងមួយទៀតក្នុងអតីតកាល។ បារាំងប្រើ **plus-que-parfait**៖ **Quand je suis arrivé, le train était parti**។

  ## របៀបបង្កើត
  យក **passé composé** ហើយប្ដូរ **avoir** ឬ **être** ទៅជា **imparfait**។

  | អតីត | មុននោះទៀត |
  |---|---|
  | **j'ai mangé** | **j'avais mangé** |
  | **elle est sortie** | **elle était sortie** |
  | **il s'est levé** | **il s'était levé** |

  ## ពេលណាទម្រង់អតីតថែមកន្ទុយ
  ក្បួនខាងក្រោមប្រើសម្រាប់កាលទាំងពីរ។

  - ជាមួយ **être** វាដើរតាមប្រធាន៖ **Elles étaient parties**។
  - ជាមួយ **avoir** វាមិនដើរតាមប្រធានទេ៖ **Elle avait pris les photos**។
  - ប៉ុន្តែបើកម្មបទផ្ទាល់នៅមុខកិរិយាសព្ទ វាដើរតាមកម្មបទនោះ៖ **Elle les avait prises** និង **les photos qu'elle a prises**។

  **Lui**, **leur** និង **en** មិននាំឱ្យថែមកន្ទុយទេ៖ **Je leur ai parlé**។ ពេល **se** ជាកម្មបទប្រយោល ក៏មិនថែមដែរ ទោះប្រើ **être** ក៏ដោយ៖ **Ils se sont téléphoné**។

  ## កំហុសដែលជួបញឹកញាប់
  បើប្រើ **passé composé** ទាំងពីរ លំដាប់រឿងនឹងប្រែ។ **Quand je suis arrivé, le train est parti** មានន័យថា ខ្ញុំទៅដល់សិន ទើបរថភ្លើងចេញ។
phrases:
  - { id: 1, fr: "Quand je suis arrivé, le train était déjà parti.", km: "ពេលខ្ញុំទៅដល់ រថភ្លើងចេញបាត់ទៅហើយ។" }
  - { id: 2, fr: "Je n'ai pas pu entrer : j'avais oublié ma clé.", km: "ខ្ញុំចូលមិនបាន ព្រោះខ្ញុំបានភ្លេចកូនសោ។" }
  - { id: 3, fr: "Avant ce voyage, elle n'avait jamais pris l'avion.", km: "មុនដំណើរនោះ នាងមិនដែលជិះយន្តហោះទេ។" }
  - { id: 4, fr: "Il était fatigué parce qu'il s'était couché tard.", km: "គាត់អស់កម្លាំង ព្រោះគាត់បានចូលដេកយប់ជ្រៅ។" }
  - { id: 5, fr: "Heureusement, nous avions réservé.", km: "សំណាងហើយ យើងបានកក់ទុកមុន។" }
  - { id: 6, fr: "J'ai retrouvé la bague que j'avais perdue.", km: "ខ្ញុំរកឃើញចិញ្ចៀនដែលខ្ញុំបានធ្វើឱ្យបាត់។" }
  - { id: 7, fr: "Ces photos, je les ai prises au Cambodge.", km: "រូបទាំងនេះ ខ្ញុំបានថតនៅកម្ពុជា។" }
  - { id: 8, fr: "Tu as lu la lettre qu'il a écrite ?", km: "ឯងបានអានសំបុត្រដែលគាត់សរសេរទេ?" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ពេលយើងទៅដល់ រឿងចាប់ផ្ដើមបាត់ទៅហើយ»។", text: "Quand nous sommes arrivés, le film ___ déjà commencé.", answer: "avait", wrong: ["aura", "avaient", "ait"], why: "រឿងចាប់ផ្ដើមមុនយើងទៅដល់ ដូច្នេះ avoir ជា imparfait។" }
  - { id: 2, type: choice, prompt: "ជ្រើស plus-que-parfait របស់ aller។", text: "Elle ___ au marché avant le déjeuner.", answer: "était allée", wrong: ["avait allé", "est allée", "était allé"], why: "aller ប្រើ être ជា imparfait ហើយទម្រង់អតីតដើរតាម elle។" }
  - { id: 3, type: choice, prompt: "ជ្រើសកន្ទុយដែលត្រូវ។", text: "Voici les fleurs que j'ai ___.", answer: "achetées", wrong: ["acheté", "achetés", "achetée"], why: "កម្មបទ les fleurs ជាភេទស្រីពហុវចនៈ ហើយនៅមុខកិរិយាសព្ទ។" }
  - { id: 4, type: choice, prompt: "ជ្រើសកន្ទុយដែលត្រូវ។", text: "Mes sœurs ? Je leur ai ___ hier.", answer: "téléphoné", wrong: ["téléphonées", "téléphonés", "téléphonée"], why: "leur ជាកម្មបទប្រយោល ដូច្នេះមិនថែមកន្ទុយទេ។" }
  - { id: 5, type: typed, prompt: "បំបែកជា plus-que-parfait (ពីរពាក្យ)។", text: "Ils ___ (finir) avant midi.", answer: "avaient fini", why: "avoir ជា imparfait គឺ avaient ហើយ fini មិនដើរតាមប្រធានទេ។" }
  - { id: 6, type: typed, prompt: "សរសេរទម្រង់អតីត ដោយថែមកន្ទុយបើចាំបាច់។", text: "Ta valise ? Je l'ai ___ (mettre) dans la voiture.", answer: "mise", why: "l' ជំនួស ta valise ដែលជាភេទស្រី ហើយនៅមុខកិរិយាសព្ទ។" }
  - { id: 7, type: typed, prompt: "សរសេរទម្រង់អតីត ដោយថែមកន្ទុយបើចាំបាច់។", text: "Elle avait ___ (perdre) ses clés.", answer: "perdu", why: "កម្មបទនៅក្រោយកិរិយាសព្ទ ដូច្នេះមិនថែមកន្ទុយទេ។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់កិរិយាសព្ទជំនួយ។ តើអ្នកឮអ្វី?", answer: "Il était parti.", wrong: ["Il est parti.", "Il partait.", "Ils étaient partis."], ipa: ["il etɛ paʁti", "il ɛ paʁti", "il paʁtɛ", "il z‿etɛ paʁti"], why: "il était parti ជា plus-que-parfait៖ គាត់ចេញទៅមុននោះហើយ។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ចុងប្រយោគ។ តើអ្នកឮអ្វី?", answer: "Je l'avais prise.", wrong: ["Je l'avais pris.", "Je l'ai prise.", "Je l'ai pris."], ipa: ["ʒə lavɛ pʁiz", "ʒə lavɛ pʁi", "ʒə le pʁiz", "ʒə le pʁi"], why: "អ្នកឮ avais ហើយសំឡេង z ប្រាប់ថា l' ជានាមភេទស្រី។" }
  - { id: 10, type: choice, prompt: "តើប្រយោគណាប្រាប់ថា ប៉ូលញ៉ាំរួចមុនខ្ញុំមកដល់?", answer: "À mon arrivée, Paul avait mangé.", wrong: ["À mon arrivée, Paul mangeait.", "À mon arrivée, Paul a mangé.", "À mon arrivée, Paul allait manger."], why: "plus-que-parfait ប្រាប់រឿងដែលចប់មុនពេលមួយក្នុងអតីតកាល។" }
