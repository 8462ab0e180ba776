id: n09
kind: numbers
level: A2
title: { km: "កាលបរិច្ឆេទ និងលំដាប់", en: "Dates and ordinals", fr: "Dates et ordinaux" }
body: |
  កាលបរិច្ឆេទបារាំងមានលំដាប់ដូចខ្មែរ គឺថ្ងៃ ខែ ឆ្នាំ៖ **le quatorze avril deux mille vingt-cinq**។ គេប្រើលេខធម្មតា លើកលែងតែថ្ងៃទីមួយ៖ **le premier mai**។

  ## ថ្ងៃ និងខែ
  ពីថ្ងៃចន្ទដល់ថ្ងៃអាទិត្យ៖ **lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche**។

  | ខែ ១ ដល់ ៦ | ខែ ៧ ដល់ ១២ |
  |---|---|
  | **janvier** មករា | **juillet** កក្កដា |
  | **février** កុម្ភៈ | **août** សីហា |
  | **mars** មីនា | **septembre** កញ្ញា |
  | **avril** មេសា | **octobre** តុលា |
  | **mai** ឧសភា | **novembre** វិច្ឆិកា |
  | **juin** មិថុនា | **décembre** ធ្នូ |

  នៅមុខខែ ឬឆ្នាំតែឯង ប្រើ **en**៖ **en avril, en deux mille dix**។

  ## លេខលំដាប់
  ខ្មែរដាក់ «ទី» នៅមុខ បារាំងថែម **-ième** នៅក្រោយ៖ **deuxième, troisième, quatrième**។ ត្រូវចាំ **premier** (ភេទស្រី **première**) និងអក្ខរាវិរុទ្ធរបស់ **cinquième** និង **neuvième**។

  ## ជាន់អគារ
  ជាន់ផ្ទាល់ដីគឺ **le rez-de-chaussée** ដែលជាប៊ូតុងលេខ ០ ក្នុងជណ្ដើរយន្ត។ **Le premier étage** គឺជាន់ដែលនៅពីលើវា។
phrases:
  - { id: 1, fr: "Quelle est la date aujourd'hui ?", km: "តើថ្ងៃនេះថ្ងៃទីប៉ុន្មាន?" }
  - { id: 2, fr: "Nous sommes le lundi trois mars.", km: "ថ្ងៃនេះជាថ្ងៃចន្ទ ទីបី ខែមីនា។" }
  - { id: 3, fr: "Je travaille du mardi au samedi.", km: "ខ្ញុំធ្វើការពីថ្ងៃអង្គារដល់ថ្ងៃសៅរ៍។" }
  - { id: 4, fr: "le premier janvier", km: "ថ្ងៃទីមួយ ខែមករា" }
  - { id: 5, fr: "le quatorze juillet", km: "ថ្ងៃទីដប់បួន ខែកក្កដា" }
  - { id: 6, fr: "Le Nouvel An khmer est en avril.", km: "បុណ្យចូលឆ្នាំខ្មែរនៅខែមេសា។", say: { "khmer": "kmɛʁ" } }
  - { id: 7, fr: "Quelle est votre date de naissance ?", km: "តើលោកកើតថ្ងៃខែឆ្នាំណា?" }
  - { id: 8, fr: "Je suis né en mille neuf cent quatre-vingt-quinze.", km: "ខ្ញុំកើតនៅឆ្នាំ ១៩៩៥។" }
  - { id: 9, fr: "Mon passeport expire en deux mille trente.", km: "លិខិតឆ្លងដែនខ្ញុំផុតកំណត់នៅឆ្នាំ ២០៣០។" }
  - { id: 10, fr: "C'est la première fois.", km: "នេះជាលើកទីមួយ។" }
  - { id: 11, fr: "C'est la deuxième porte à gauche.", km: "គឺទ្វារទីពីរខាងឆ្វេង។" }
  - { id: 12, fr: "L'accueil est au rez-de-chaussée.", km: "កន្លែងទទួលភ្ញៀវនៅជាន់ផ្ទាល់ដី។" }
  - { id: 13, fr: "J'habite au cinquième étage.", km: "ខ្ញុំរស់នៅជាន់ទីប្រាំ។" }
  - { id: 14, fr: "Ma tante habite dans le treizième arrondissement.", km: "មីងខ្ញុំរស់នៅខណ្ឌទីដប់បី។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «ថ្ងៃទី ១ ខែឧសភា» ថាម៉េច?", answer: "le premier mai", wrong: ["le un mai", "la première mai", "le premier mars"], why: "ថ្ងៃទីមួយនៃខែប្រើ premier ហើយខែឧសភាគឺ mai។" }
  - { id: 2, type: choice, prompt: "តើ «ថ្ងៃទី ៩ ខែវិច្ឆិកា» ថាម៉េច?", answer: "le neuf novembre", wrong: ["le neuvième novembre", "le neuf de novembre", "novembre le neuf"], why: "ក្រៅពីថ្ងៃទីមួយ គេប្រើលេខធម្មតា ដាក់ជាប់មុខឈ្មោះខែ។" }
  - { id: 3, type: choice, prompt: "តើ «ជាន់ផ្ទាល់ដី» ថាម៉េច?", answer: "le rez-de-chaussée", wrong: ["le premier étage", "le dernier étage", "le sous-sol"], why: "នៅបារាំង ជាន់ផ្ទាល់ដីមិនរាប់ជា étage ទេ។" }
  - { id: 4, type: choice, prompt: "តើនេះជាឆ្នាំណា?", text: "mille neuf cent quatre-vingt-treize", answer: "1993", wrong: ["1983", "1973", "1913"], why: "quatre-vingt-treize គឺ ៩៣។" }
  - { id: 5, type: typed, prompt: "បំពេញជាអក្សរ៖ «ជាន់ទីបី»។", text: "le ___ étage", answer: "troisième", why: "trois ថែម -ième ក្លាយជា troisième។" }
  - { id: 6, type: typed, prompt: "សរសេរថ្ងៃដែលបាត់។", text: "mercredi, ___, vendredi", answer: "jeudi", why: "ចន្លោះថ្ងៃពុធ និងថ្ងៃសុក្រ គឺ jeudi (ថ្ងៃព្រហស្បតិ៍)។" }
  - { id: 7, type: typed, prompt: "សរសេរធ្នាក់មួយពាក្យ៖ «ខ្ញុំចេញដំណើរនៅខែមិថុនា»។", text: "Je pars ___ juin.", answer: "en", why: "នៅមុខឈ្មោះខែតែឯង ប្រើ en។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮថ្ងៃណា?", answer: "le deux juin", wrong: ["le douze juin", "le deux juillet", "le douze juillet"], ipa: ["lə dø ʒɥɛ̃", "lə duz ʒɥɛ̃", "lə dø ʒɥijɛ", "lə duz ʒɥijɛ"], why: "le deux juin គឺថ្ងៃទីពីរ ខែមិថុនា។" }
  - { id: 9, type: listen, prompt: "តើត្រូវឡើងទៅជាន់ណា?", answer: "au dixième étage", wrong: ["au deuxième étage", "au douzième étage", "au sixième étage"], ipa: ["o dizjɛm etaʒ", "o døzjɛm etaʒ", "o duzjɛm etaʒ", "o sizjɛm etaʒ"], why: "dixième មកពី dix គឺជាន់ទីដប់។" }
  - { id: 10, type: listen, prompt: "តើការណាត់ជួបនៅថ្ងៃណា?", answer: "mardi treize", wrong: ["mardi seize", "mercredi treize", "samedi trente"], ipa: ["maʁdi tʁɛz", "maʁdi sɛz", "mɛʁkʁədi tʁɛz", "samdi tʁɑ̃t"], why: "mardi treize គឺថ្ងៃអង្គារ ទីដប់បី។" }
