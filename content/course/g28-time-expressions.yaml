id: g28
kind: grammar
level: A2
title: { km: "តាំងពី រយៈពេល មុន ទៀត", en: "Since, for, ago, in", fr: "Depuis, pendant, il y a" }
body: |
  ខ្មែរដាក់ពាក្យខ្លីមួយនៅក្រោយរយៈពេល៖ «ពីរឆ្នាំហើយ» «ពីរឆ្នាំមុន» «ពីរឆ្នាំទៀត»។ បារាំងដាក់ពាក្យនោះនៅខាងមុខ ហើយពាក្យនីមួយៗទៅជាមួយកាលរបស់វា។

  | ខ្មែរ | បារាំង | កាល |
  |---|---|---|
  | ពីរឆ្នាំហើយ | **depuis deux ans** | បច្ចុប្បន្ន |
  | រយៈពេលពីរឆ្នាំ | **pendant deux ans** | គ្រប់កាល |
  | ពីរឆ្នាំមុន | **il y a deux ans** | អតីត |
  | ពីរឆ្នាំទៀត | **dans deux ans** | អនាគត |

  ## នៅបន្ត ឬចប់ហើយ
  **Depuis** ប្រាប់ថារឿងនោះនៅបន្តដល់ឥឡូវ៖ **J'habite ici depuis deux ans**។ វាក៏ប្រើជាមួយចំណុចចាប់ផ្ដើមដែរ ដូច «តាំងពី»៖ **depuis lundi**។

  **Pendant** ប្រាប់រយៈពេលដែលមានដើមមានចុង៖ **J'ai habité à Lyon pendant deux ans** មានន័យថា ឥឡូវខ្ញុំលែងនៅទីនោះហើយ។

  ## រាប់ពីថ្ងៃនេះ
  **Il y a** រាប់ថយក្រោយ ហើយ **dans** រាប់ទៅមុខ។ **Dans dix minutes** គឺ «ដប់នាទីទៀត» មិនមែន «ក្នុងដប់នាទី» ទេ។ ពេលវេលាដែលចំណាយដើម្បីធ្វើឱ្យហើយ ប្រើ **en**៖ **J'ai fini en dix minutes**។

  ## កំហុសដែលជួបញឹកញាប់
  ក្នុង «ខ្ញុំរៀនបានពីរឆ្នាំហើយ» ពាក្យ «បាន» និង «ហើយ» នាំឱ្យយើងចង់ប្រើអតីតកាល។ តែបើនៅរៀននៅឡើយ ត្រូវប្រើបច្ចុប្បន្នកាល៖ **J'étudie depuis deux ans**។
phrases:
  - { id: 1, fr: "J'habite en France depuis trois ans.", km: "ខ្ញុំរស់នៅប្រទេសបារាំងបានបីឆ្នាំហើយ។" }
  - { id: 2, fr: "Vous attendez depuis combien de temps ?", km: "លោករង់ចាំយូរប៉ុណ្ណាហើយ?" }
  - { id: 3, fr: "Il pleut depuis ce matin.", km: "ភ្លៀងតាំងពីព្រឹកមក។" }
  - { id: 4, fr: "Elle a travaillé à l'usine pendant cinq ans.", km: "នាងធ្លាប់ធ្វើការនៅរោងចក្រអស់រយៈពេលប្រាំឆ្នាំ។" }
  - { id: 5, fr: "Nous nous sommes mariés il y a dix ans.", km: "យើងបានរៀបការកាលពីដប់ឆ្នាំមុន។" }
  - { id: 6, fr: "Le train est parti il y a cinq minutes.", km: "រថភ្លើងបានចេញកាលពីប្រាំនាទីមុន។" }
  - { id: 7, fr: "Je reviendrai dans une semaine.", km: "មួយសប្ដាហ៍ទៀត ខ្ញុំនឹងត្រឡប់មកវិញ។" }
  - { id: 8, fr: "Il a réparé la moto en une heure.", km: "គាត់ជួសជុលម៉ូតូរួចក្នុងរយៈពេលមួយម៉ោង។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ខ្ញុំធ្វើការនៅទីនេះបានប្រាំមួយខែហើយ»។", text: "Je travaille ici ___ six mois.", answer: "depuis", wrong: ["il y a", "dans", "en"], why: "ការងារនៅបន្តដល់ឥឡូវ ដូច្នេះប្រើ depuis។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ដប់នាទីទៀត រឿងចាប់ផ្ដើម»។", text: "Le film commence ___ dix minutes.", answer: "dans", wrong: ["depuis", "pendant", "il y a"], why: "«ទៀត» ដែលរាប់ពីឥឡូវទៅមុខ គឺ dans។" }
  - { id: 3, type: choice, prompt: "អ្នកនៅតែរៀនបារាំង។ តើ «ខ្ញុំរៀនបានមួយឆ្នាំហើយ» ថាម៉េច?", answer: "J'étudie depuis un an.", wrong: ["J'ai étudié il y a un an.", "J'étudie dans un an.", "J'étudierai pendant un an."], why: "រឿងដែលនៅបន្ត ប្រើបច្ចុប្បន្នកាល និង depuis។" }
  - { id: 4, type: choice, prompt: "ជ្រើសកាលដែលត្រូវនឹង il y a។", text: "Elle ___ il y a une heure.", answer: "est partie", wrong: ["partira", "va partir", "partir"], why: "il y a និងរយៈពេល ប្រាប់ពីអតីតកាល។" }
  - { id: 5, type: typed, prompt: "សរសេរ depuis, pendant, il y a ឬ dans៖ «ខ្ញុំមកដល់ពីរថ្ងៃមុន»។", text: "Je suis arrivé ___ deux jours.", answer: "il y a", why: "«មុន» ដែលរាប់ថយពីថ្ងៃនេះ គឺ il y a។" }
  - { id: 6, type: typed, prompt: "សរសេរ depuis, pendant, il y a ឬ dans៖ «ម្សិលមិញ ខ្ញុំដើរអស់ពីរម៉ោង»។", text: "Hier, j'ai marché ___ deux heures.", answer: "pendant", why: "រយៈពេលដែលចប់ហើយ ប្រើ pendant។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «គាត់ឈឺតាំងពីថ្ងៃចន្ទ»។", text: "Il est malade ___ lundi.", answer: "depuis", why: "«តាំងពី» គឺ depuis។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮឃ្លាណា?", answer: "dans trois jours", wrong: ["pendant trois jours", "en trois jours", "depuis trois jours"], ipa: ["dɑ̃ tʁwa ʒuʁ", "pɑ̃dɑ̃ tʁwa ʒuʁ", "ɑ̃ tʁwa ʒuʁ", "dəpɥi tʁwa ʒuʁ"], why: "dans trois jours គឺ «បីថ្ងៃទៀត»។" }
  - { id: 9, type: listen, prompt: "តើកាលពីពេលណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "il y a deux ans", wrong: ["il a deux ans", "il y a dix ans", "il y a douze ans"], ipa: ["il j a dø z‿ɑ̃", "il a dø z‿ɑ̃", "il j a di z‿ɑ̃", "il j a duz ɑ̃"], why: "il y a deux ans គឺ «ពីរឆ្នាំមុន» រីឯ il a deux ans ប្រាប់អាយុ។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «នាងចំណាយពេលតែពីរថ្ងៃ អានសៀវភៅនេះចប់»។", text: "Elle a lu ce livre ___ deux jours.", answer: "en", wrong: ["dans", "depuis", "à"], why: "en ប្រាប់ពេលវេលាដែលចំណាយដើម្បីធ្វើអ្វីមួយឱ្យចប់។" }
