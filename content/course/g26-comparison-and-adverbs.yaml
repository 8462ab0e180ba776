id: g26
kind: grammar
level: A2
title: { km: "ការប្រៀបធៀប និងគុណកិរិយា", en: "Comparison and adverbs", fr: "Comparaison et adverbes" }
body: |
  ខ្មែរដាក់ «ជាង» នៅក្រោយគុណនាម៖ «ធំជាង»។ បារាំងប្រើពីរពាក្យគៀបគុណនាម៖ **plus grand que**។

  | ន័យ | ជាមួយគុណនាម | ជាមួយនាម |
  |---|---|---|
  | ជាង | **plus… que** | **plus de… que** |
  | តិចជាង | **moins… que** | **moins de… que** |
  | ស្មើ | **aussi… que** | **autant de… que** |

  ក្រោយ **que** ប្រើសព្វនាមសង្កត់៖ **Il est plus âgé que moi**។

  ## «ជាងគេ»
  ថែម **le**, **la** ឬ **les** នៅខាងមុខ៖ **le plus grand** (ធំជាងគេ) **la chambre la moins chère** (បន្ទប់ថោកជាងគេ)។

  ## គុណកិរិយា
  ពាក្យ «យឺត» ប្រើបានទាំង «ឡានយឺត» ទាំង «និយាយយឺត»។ បារាំងប្រើគុណនាមជាមួយនាម និងគុណកិរិយាជាមួយកិរិយាសព្ទ។ ភាគច្រើន គេយកគុណនាមភេទស្រី ហើយថែម **-ment**៖ **lente** ក្លាយជា **lentement**។ ពាក្យពិសេសគឺ **bien** (ល្អ) **mal** (មិនល្អ) និង **vite** (លឿន)។

  ## កំហុសដែលជួបញឹកញាប់
  «ល្អជាង» មិនប្រើ **plus** ទេ។ គុណនាម **bon** ក្លាយជា **meilleur** ហើយគុណកិរិយា **bien** ក្លាយជា **mieux**៖ **Ce café est meilleur. Elle chante mieux.**
phrases:
  - { id: 1, fr: "La France est plus grande que le Cambodge.", km: "ប្រទេសបារាំងធំជាងប្រទេសកម្ពុជា។", say: { "plus": "ply" } }
  - { id: 2, fr: "Le métro est moins cher que le taxi.", km: "រថភ្លើងក្រោមដីថោកជាងតាក់ស៊ី។" }
  - { id: 3, fr: "Ma fille est aussi grande que moi.", km: "កូនស្រីខ្ញុំខ្ពស់ស្មើខ្ញុំ។" }
  - { id: 4, fr: "J'ai autant de travail que toi.", km: "ខ្ញុំមានការងារច្រើនដូចឯងដែរ។" }
  - { id: 5, fr: "Avril est le mois le plus chaud.", km: "ខែមេសាជាខែក្ដៅជាងគេ។", say: { "plus": "ply" } }
  - { id: 6, fr: "Les mangues sont meilleures au Cambodge.", km: "ស្វាយនៅកម្ពុជាឆ្ងាញ់ជាង។" }
  - { id: 7, fr: "Tu parles mieux qu'avant.", km: "ឯងនិយាយបានល្អជាងមុន។" }
  - { id: 8, fr: "Le professeur explique clairement.", km: "គ្រូពន្យល់យ៉ាងច្បាស់។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «គាត់ខ្ពស់ជាងខ្ញុំ» ថាម៉េច?", answer: "Il est plus grand que moi.", wrong: ["Il est grand plus moi.", "Il est plus grand que je.", "Il est grand que moi."], why: "plus នៅមុខគុណនាម que នៅក្រោយ រួចសព្វនាមសង្កត់ moi។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ខ្ញុំរកការងារមួយដែលល្អជាងនេះ»។", text: "Je cherche un ___ travail.", answer: "meilleur", wrong: ["plus bon", "mieux", "meilleure"], why: "bon ក្លាយជា meilleur ហើយ travail ជាភេទប្រុស។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «នាងធ្វើម្ហូបពូកែជាងខ្ញុំ»។", text: "Elle cuisine ___ que moi.", answer: "mieux", wrong: ["meilleure", "plus bien", "plus bonne"], why: "ជាមួយកិរិយាសព្ទ bien ក្លាយជា mieux។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ខ្ញុំមានសៀវភៅច្រើនស្មើឯង»។", text: "J'ai ___ livres que toi.", answer: "autant de", wrong: ["aussi", "aussi de", "autant"], why: "ជាមួយនាម «ស្មើ» គឺ autant de។" }
  - { id: 5, type: typed, prompt: "ប្ដូរគុណនាមទៅជាគុណកិរិយា។", text: "Il marche ___ (lent).", answer: "lentement", why: "យកភេទស្រី lente រួចថែម -ment។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «រថភ្លើងលឿនជាងឡាន»។", text: "Le train est plus rapide ___ la voiture.", answer: "que", why: "que នាំមុខអ្វីដែលយកមកប្រៀបធៀប។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «នេះជាសណ្ឋាគារថោកជាងគេ»។", text: "C'est l'hôtel le ___ cher.", answer: "moins", why: "«ថោកជាងគេ» គឺ «ថ្លៃតិចជាងគេ»៖ le moins cher។" }
  - { id: 8, type: listen, prompt: "តើតម្លៃយ៉ាងម៉េច? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "C'est moins cher.", wrong: ["C'est plus cher.", "C'est aussi cher.", "C'est trop cher."], ipa: ["sɛ mwɛ̃ ʃɛʁ", "sɛ ply ʃɛʁ", "sɛ t‿osi ʃɛʁ", "sɛ tʁo ʃɛʁ"], why: "moins cher មានន័យថា «ថោកជាង»។" }
  - { id: 9, type: listen, prompt: "«ជាង» ឬ «ជាងគេ»? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "C'est le plus beau.", wrong: ["C'est plus beau.", "C'est la plus belle.", "C'est le moins beau."], ipa: ["sɛ lə ply bo", "sɛ ply bo", "sɛ la ply bɛl", "sɛ lə mwɛ̃ bo"], say: { "plus": "ply" }, why: "le នៅមុខ plus ប្ដូរន័យទៅជា «ស្អាតជាងគេ»។" }
  - { id: 10, type: typed, prompt: "ប្ដូរគុណនាមទៅជាគុណកិរិយា។", text: "Elle travaille ___ (sérieux).", answer: "sérieusement", why: "យកភេទស្រី sérieuse រួចថែម -ment។" }
