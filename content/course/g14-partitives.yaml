id: g14
kind: grammar
level: A1
title: { km: "បរិមាណ៖ du ឬ de", en: "Quantities: du or de", fr: "Les partitifs" }
body: |
  ខ្មែរថា «ខ្ញុំញ៉ាំបាយ» ដោយគ្មានពាក្យអ្វីនៅមុខ «បាយ» ទេ។ ភាសាបារាំងត្រូវមានពាក្យមួយ ដើម្បីបញ្ជាក់ថាយើងយក «ខ្លះ» នៃរបស់ដែលរាប់មិនបាន៖ **Je mange du riz**។

  | នាម | ពាក្យនាំមុខ | ឧទាហរណ៍ |
  |---|---|---|
  | ភេទប្រុស | **du** | **du riz** |
  | ភេទស្រី | **de la** | **de la viande** |
  | ផ្ដើមដោយស្រៈ | **de l'** | **de l'eau** |
  | ពហុវចនៈ | **des** | **des légumes** |

  ## ពេលប្រាប់បរិមាណ
  ខ្មែរថា «អង្ករមួយគីឡូ»។ បារាំងដាក់បរិមាណមុន ហើយភ្ជាប់ដោយ **de** តែមួយ ទោះនាមភេទអ្វីក៏ដោយ។ នៅមុខស្រៈ **de** ក្លាយជា **d'**។

  - **un kilo de riz** អង្ករមួយគីឡូ
  - **un verre d'eau** ទឹកមួយកែវ
  - **un peu de sucre** ស្ករបន្តិច
  - **beaucoup de légumes** បន្លែច្រើន
  - **trop de sel** អំបិលច្រើនពេក

  ## ពេលបដិសេធ
  «គ្មាន» ក៏ជាបរិមាណមួយដែរ គឺសូន្យ ដូច្នេះប្រើ **de**៖ **Je ne mange pas de viande**។

  ## ពេលនិយាយពីចំណូលចិត្ត
  ក្រោយ **aimer**, **adorer** និង **détester** យើងនិយាយពីរបស់នោះជាទូទៅ ដូច្នេះប្រើ **le, la, les**៖ **J'aime le café** ប៉ុន្តែ **Je bois du café**។

  ## កំហុសដែលជួបញឹកញាប់
  កុំទុកនាមឱ្យនៅទទេដូចភាសាខ្មែរ ហើយកុំប្រើ **du** ឬ **des** ក្រោយ **beaucoup**។ ត្រូវនិយាយ **beaucoup de riz**។
phrases:
  - { id: 1, fr: "Je mange du riz.", km: "ខ្ញុំញ៉ាំបាយ។" }
  - { id: 2, fr: "Elle achète de la viande.", km: "គាត់ទិញសាច់។" }
  - { id: 3, fr: "Vous avez de l'eau ?", km: "តើលោកមានទឹកទេ?" }
  - { id: 4, fr: "Il y a des légumes dans la soupe.", km: "មានបន្លែនៅក្នុងសម្ល។" }
  - { id: 5, fr: "Un kilo de riz, s'il vous plaît.", km: "សុំអង្ករមួយគីឡូ។" }
  - { id: 6, fr: "Je ne mange pas de porc.", km: "ខ្ញុំមិនញ៉ាំសាច់ជ្រូកទេ។" }
  - { id: 7, fr: "Il boit beaucoup d'eau.", km: "គាត់ផឹកទឹកច្រើន។" }
  - { id: 8, fr: "J'aime le thé avec un peu de sucre.", km: "ខ្ញុំចូលចិត្តទឹកតែដាក់ស្ករបន្តិច។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ខ្ញុំញ៉ាំនំប៉័ង»។", text: "Je mange ___ pain.", answer: "du", wrong: ["de", "de la", "des"], why: "pain ជានាមភេទប្រុស ហើយគ្មានបរិមាណជាក់លាក់ ដូច្នេះប្រើ du។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ខ្ញុំមិនញ៉ាំសាច់ទេ»។", text: "Je ne mange pas ___ viande.", answer: "de", wrong: ["du", "de l'", "des"], why: "ក្នុងប្រយោគបដិសេធ de la ក្លាយជា de។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ខ្ញុំចូលចិត្តសូកូឡា»។", text: "J'aime ___ chocolat.", answer: "le", wrong: ["du", "de", "de la"], why: "ក្រោយ aimer យើងនិយាយពីរបស់ជាទូទៅ ដូច្នេះប្រើ le។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «គាត់ផឹកទឹក»។", text: "Elle boit ___.", answer: "de l'eau", wrong: ["du eau", "de la eau", "d'eau"], why: "eau ផ្ដើមដោយស្រៈ ដូច្នេះប្រើ de l'។" }
  - { id: 5, type: typed, prompt: "សរសេរ du, de la ឬ de។", text: "Un kilo ___ sucre, s'il vous plaît.", answer: "de", why: "ក្រោយបរិមាណដូចជា un kilo ប្រើ de។" }
  - { id: 6, type: typed, prompt: "សរសេរ du, de la ឬ de។", text: "Nous mangeons ___ soupe.", answer: "de la", why: "soupe ជានាមភេទស្រី ដូច្នេះប្រើ de la។" }
  - { id: 7, type: typed, prompt: "សរសេរ du, de la ឬ de។", text: "Il y a ___ lait dans le café.", answer: "du", why: "lait ជានាមភេទប្រុសដែលរាប់មិនបាន ដូច្នេះប្រើ du។" }
  - { id: 8, type: choice, prompt: "បំពេញ៖ «គាត់ញ៉ាំផ្លែឈើច្រើន»។", text: "Il mange beaucoup ___ fruits.", answer: "de", wrong: ["de la", "du", "d'"], why: "ក្រោយ beaucoup ប្រើ de ទោះនាមជាពហុវចនៈក៏ដោយ។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ពាក្យនៅមុខនាម។ តើអ្នកឮអ្វី?", answer: "du café", wrong: ["des cafés", "deux cafés", "le café"], ipa: ["dy kafe", "de kafe", "dø kafe", "lə kafe"], why: "du café មានន័យថាកាហ្វេខ្លះ ដោយមិនប្រាប់ចំនួន។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮបរិមាណណា?", answer: "un peu de sel", wrong: ["pas de sel", "trop de sel", "beaucoup de sel"], ipa: ["œ̃ pø də sɛl", "pa də sɛl", "tʁo də sɛl", "boku də sɛl"], why: "un peu de sel គឺអំបិលបន្តិច។" }
