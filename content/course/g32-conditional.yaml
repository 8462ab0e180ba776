id: g32
kind: grammar
level: B1
title: { km: "ការគួរសម និងដំបូន្មាន", en: "Politeness and advice", fr: "Le conditionnel" }
body: |
  ខ្មែរបន្ទន់សម្ដីដោយថែមពាក្យ៖ «សូម» «បន្តិច» «បានទេ» ឬប្ដូរ «ត្រូវ» ទៅជា «គួរ»។ បារាំងបន្ទន់សម្ដីដោយប្ដូរកិរិយាសព្ទទៅជា **conditionnel**។ អ្នកស្គាល់មួយរួចហើយ គឺ **je voudrais**។

  ## របៀបបង្កើត
  យកគល់របស់អនាគតកាល ហើយថែមកន្ទុយរបស់ **imparfait**៖ **j'aimerais, tu aimerais, il aimerait, nous aimerions, vous aimeriez, ils aimeraient**។ គល់ពិសេសក៏ដូចអនាគតកាលដែរ៖ **je serais, j'aurais, j'irais, je ferais**។

  | ត្រង់ៗ | ទន់ភ្លន់ | ប្រើដើម្បី |
  |---|---|---|
  | **je veux** | **je voudrais** | សុំ |
  | **pouvez-vous** | **pourriez-vous** | ពឹងគេ |
  | **tu dois** | **tu devrais** | ទូន្មាន |
  | **il faut** | **il faudrait** | ណែនាំ |
  | **on peut** | **on pourrait** | ស្នើ |

  ## បំណង និងយោបល់
  **J'aimerais** ប្រាប់បំណងប្រាថ្នា៖ **J'aimerais voyager**។ «បើខ្ញុំជាឯង» គឺ **à ta place** បន្តដោយ **conditionnel**៖ **À ta place, j'attendrais**។

  ## កំហុសដែលជួបញឹកញាប់
  បើចង់ថា «គួរ» កុំប្រើ **tu dois** ព្រោះវាមានន័យថា «ត្រូវតែ»។ ពេលសរសេរ ប្រយ័ត្នអក្សរ **-s**៖ **je serai** ជាអនាគត រីឯ **je serais** ជា **conditionnel**។
phrases:
  - { id: 1, fr: "Pourriez-vous m'aider, s'il vous plaît ?", km: "សូមលោកជួយខ្ញុំបន្តិចបានទេ?" }
  - { id: 2, fr: "Nous voudrions changer de chambre.", km: "យើងចង់សុំប្ដូរបន្ទប់។" }
  - { id: 3, fr: "Auriez-vous un moment cet après-midi ?", km: "រសៀលនេះ តើលោកមានពេលបន្តិចទេ?" }
  - { id: 4, fr: "Tu devrais voir un médecin.", km: "ឯងគួរតែទៅជួបគ្រូពេទ្យ។" }
  - { id: 5, fr: "À ta place, je ne signerais pas.", km: "បើខ្ញុំជាឯង ខ្ញុំមិនចុះហត្ថលេខាទេ។" }
  - { id: 6, fr: "Il faudrait réserver à l'avance.", km: "គួរតែកក់ទុកជាមុន។" }
  - { id: 7, fr: "On pourrait déjeuner ensemble.", km: "យើងញ៉ាំបាយថ្ងៃត្រង់ជាមួយគ្នាក៏បាន។" }
  - { id: 8, fr: "J'aimerais ouvrir un restaurant.", km: "ខ្ញុំប្រាថ្នាចង់បើកភោជនីយដ្ឋានមួយ។" }
questions:
  - { id: 1, type: choice, prompt: "តើសំណើណាគួរសមជាងគេ?", answer: "Pourriez-vous fermer la porte ?", wrong: ["Fermez la porte.", "Vous devez fermer la porte.", "Il faut fermer la porte."], why: "សំណួរជា conditionnel ទុកឱ្យគេមានសិទ្ធិបដិសេធ។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «ឯងគួរតែសម្រាក»។", text: "Tu ___ te reposer.", answer: "devrais", wrong: ["devras", "devais", "devrait"], why: "«គួរ» គឺ devoir ជា conditionnel៖ tu devrais។" }
  - { id: 3, type: choice, prompt: "តើទម្រង់ណាជា conditionnel?", answer: "nous ferions", wrong: ["nous ferons", "nous faisions", "nous faisons"], why: "វាមានគល់អនាគត fer- និងកន្ទុយ imparfait -ions។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «បើខ្ញុំជាលោក ខ្ញុំជិះរថភ្លើង»។", text: "À votre place, je ___ le train.", answer: "prendrais", wrong: ["prendrait", "prendre", "prendras"], why: "ដំបូន្មានក្រោយ à votre place ប្រើ conditionnel ហើយ je យក -ais។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជា conditionnel។", text: "Elle ___ (aimer) travailler en France.", answer: "aimerait", why: "ទម្រង់ដើម aimer ថែមកន្ទុយ -ait។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជា conditionnel។", text: "Est-ce que vous ___ (être) libre demain ?", answer: "seriez", why: "គល់ ser- ថែមកន្ទុយ -iez។" }
  - { id: 7, type: typed, prompt: "បន្ទន់ il faut ដោយប្រើ conditionnel។", text: "Il ___ partir maintenant.", answer: "faudrait", why: "il faut (ត្រូវ) ក្លាយជា il faudrait (គួរ)។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮទម្រង់ណា?", answer: "vous pourriez", wrong: ["vous pourrez", "vous pouviez", "vous pouvez"], ipa: ["vu puʁje", "vu puʁe", "vu puvje", "vu puve"], why: "អ្នកឮទាំង r ទាំង i នៅមុខ -ez ដូច្នេះជា conditionnel។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Ce serait bien.", wrong: ["Ce sera bien.", "C'était bien.", "C'est très bien."], ipa: ["sə səʁɛ bjɛ̃", "sə səʁa bjɛ̃", "setɛ bjɛ̃", "sɛ tʁɛ bjɛ̃"], why: "ce serait bien គឺ «បើបានអ៊ីចឹងល្អ»។" }
  - { id: 10, type: typed, prompt: "បន្ទន់ nous voulons ដោយដាក់កិរិយាសព្ទដដែលជា conditionnel។", text: "Nous ___ une table pour quatre.", answer: "voudrions", why: "គល់ voudr- ថែមកន្ទុយ -ions។" }
