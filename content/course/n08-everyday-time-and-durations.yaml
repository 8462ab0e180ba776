id: n08
kind: numbers
level: A2
title: { km: "ម៉ោងសាមញ្ញ និងរយៈពេល", en: "Everyday time, durations", fr: "L'heure et la durée" }
body: |
  ពេលនិយាយលេង បារាំងរាប់ ១២ ម៉ោងដូចយើងដែរ ហើយថែម **du matin** (ព្រឹក) **de l'après-midi** (រសៀល) ឬ **du soir** (ល្ងាច យប់)។ ថ្ងៃត្រង់គឺ **midi** អធ្រាត្រគឺ **minuit**។

  ## កន្លះ និងខ្វះ
  **Et demie** ដូច «កន្លះ» ហើយ **moins** ដូច «ខ្វះ»។ **Un quart** គឺមួយភាគបួននៃម៉ោង ឬ ១៥ នាទី។

  | ម៉ោង | អាន |
  |---|---|
  | 3 h 15 | **trois heures et quart** |
  | 3 h 30 | **trois heures et demie** |
  | 3 h 45 | **quatre heures moins le quart** |
  | 3 h 50 | **quatre heures moins dix** |

  គេមិនសូវប្រើឃ្លាទាំងនេះជាមួយម៉ោង ១៣ ដល់ ២៣ ទេ។

  ## ម៉ោង ឬរយៈពេល
  ខ្មែរញែក «ម៉ោងពីរ» និង «ពីរម៉ោង» តាមលំដាប់ពាក្យ។ បារាំងថា **deux heures** ទាំងពីរ ដូច្នេះត្រូវមើលពាក្យនៅខាងមុខ។

  - **à deux heures** នៅម៉ោងពីរ
  - **ça dure deux heures** មានរយៈពេលពីរម៉ោង

  ប្រយ័ត្ន៖ **une demi-heure** គឺកន្លះម៉ោង រីឯ **une heure et demie** គឺមួយម៉ោងកន្លះ។
phrases:
  - { id: 1, fr: "Il est midi.", km: "ថ្ងៃត្រង់ហើយ។" }
  - { id: 2, fr: "Il est minuit.", km: "អធ្រាត្រហើយ។" }
  - { id: 3, fr: "Il est sept heures du matin.", km: "ម៉ោងប្រាំពីរព្រឹក។" }
  - { id: 4, fr: "Il est trois heures et quart.", km: "ម៉ោងបី និងដប់ប្រាំនាទី។" }
  - { id: 5, fr: "Il est huit heures et demie.", km: "ម៉ោងប្រាំបីកន្លះ។" }
  - { id: 6, fr: "Il est cinq heures moins le quart.", km: "ម៉ោងប្រាំខ្វះដប់ប្រាំនាទី។" }
  - { id: 7, fr: "Il est onze heures moins dix.", km: "ម៉ោងដប់មួយខ្វះដប់នាទី។" }
  - { id: 8, fr: "On dîne vers huit heures du soir.", km: "យើងញ៉ាំបាយល្ងាចប្រហែលម៉ោងប្រាំបីយប់។" }
  - { id: 9, fr: "Le cours commence à deux heures pile.", km: "ថ្នាក់រៀនចាប់ផ្ដើមនៅម៉ោងពីរគត់។" }
  - { id: 10, fr: "Le film dure deux heures.", km: "ភាពយន្តនេះមានរយៈពេលពីរម៉ោង។" }
  - { id: 11, fr: "Ça prend combien de temps ?", km: "តើត្រូវចំណាយពេលប៉ុន្មាន?" }
  - { id: 12, fr: "Il faut attendre un quart d'heure.", km: "ត្រូវរង់ចាំដប់ប្រាំនាទី។" }
  - { id: 13, fr: "J'ai une demi-heure de pause.", km: "ខ្ញុំមានពេលសម្រាកកន្លះម៉ោង។" }
  - { id: 14, fr: "Le trajet dure une heure et demie.", km: "ការធ្វើដំណើរចំណាយពេលមួយម៉ោងកន្លះ។" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើសម៉ោងដែលត្រូវ។", text: "six heures moins le quart", answer: "5 h 45", wrong: ["6 h 15", "6 h 45", "5 h 56"], why: "ម៉ោងប្រាំមួយខ្វះ ១៥ នាទី គឺម៉ោង ៥ និង ៤៥ នាទី។" }
  - { id: 2, type: choice, prompt: "តើ «កន្លះម៉ោង» ថាម៉េច?", answer: "une demi-heure", wrong: ["une heure et demie", "un quart d'heure", "midi et demi"], why: "demi នៅមុខ heure គឺ ៣០ នាទី ដូច «កន្លះម៉ោង»។" }
  - { id: 3, type: choice, prompt: "តើម៉ោងនេះអានថាម៉េច?", text: "8 h 50", answer: "neuf heures moins dix", wrong: ["huit heures moins dix", "neuf heures dix", "dix heures moins neuf"], why: "នៅខ្វះដប់នាទីទៀតដល់ម៉ោងប្រាំបួន។" }
  - { id: 4, type: choice, prompt: "តើប្រយោគណាប្រាប់រយៈពេល «បីម៉ោង»?", answer: "Ça dure trois heures.", wrong: ["Il est trois heures.", "J'arrive à trois heures.", "Je pars vers trois heures."], why: "កិរិយាសព្ទ durer ប្រាប់រយៈពេល។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «ម៉ោងបួនកន្លះ»។", text: "Il est quatre heures et ___.", answer: "demie", why: "ក្រោយ heures ពាក្យ demie មាន -e ព្រោះ heure ជាភេទស្រី។" }
  - { id: 6, type: typed, prompt: "សរសេរ «ថ្ងៃត្រង់» (មួយពាក្យ)។", text: "On déjeune à ___.", answer: "midi", why: "ម៉ោង ១២ ថ្ងៃត្រង់គឺ midi ដោយគ្មានពាក្យ heures។" }
  - { id: 7, type: typed, prompt: "បំពេញ «ម៉ោង ១០ និង ១៥ នាទី» តាមរបៀបនិយាយលេង។", text: "Il est dix heures et ___.", answer: "quart", accepted: ["un quart"], why: "លើស ១៥ នាទីគឺ et quart។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮម៉ោងប៉ុន្មាន?", answer: "deux heures et quart", wrong: ["deux heures quatre", "deux heures et demie", "dix heures et quart"], ipa: ["dø z‿œʁ e kaʁ", "dø z‿œʁ katʁ", "dø z‿œʁ e dəmi", "di z‿œʁ e kaʁ"], why: "deux heures et quart គឺម៉ោងពីរ និង ១៥ នាទី។" }
  - { id: 9, type: listen, prompt: "ថ្ងៃ ឬយប់? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "minuit moins cinq", wrong: ["midi moins cinq", "minuit cinq", "midi vingt-cinq"], ipa: ["minɥi mwɛ̃ sɛ̃k", "midi mwɛ̃ sɛ̃k", "minɥi sɛ̃k", "midi vɛ̃t sɛ̃k"], why: "minuit moins cinq គឺខ្វះប្រាំនាទីដល់អធ្រាត្រ។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮរយៈពេលប៉ុន្មាន?", answer: "trois quarts d'heure", wrong: ["un quart d'heure", "trois heures et quart", "quatre heures"], ipa: ["tʁwa kaʁ dœʁ", "œ̃ kaʁ dœʁ", "tʁwa z‿œʁ e kaʁ", "katʁ œʁ"], why: "trois quarts d'heure គឺ ១៥ នាទីបីដង ស្មើ ៤៥ នាទី។" }
