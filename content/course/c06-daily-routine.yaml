id: c06
kind: conversation
level: A1
title: { km: "ទម្លាប់ប្រចាំថ្ងៃ", en: "Daily routine", fr: "Ma journée" }
speakers:
  a: { name: "Sophea", km: "សុភា" }
  b: { name: "Paul", km: "អ្នកជិតខាង" }
body: |
  ខ្មែរថា «ញ៉ាំបាយ» គ្រប់ពេល។ បារាំងមានពាក្យផ្សេងគ្នាតាមពេល៖ **prendre le petit déjeuner** (ព្រឹក) **déjeuner** (ថ្ងៃត្រង់) និង **dîner** (ល្ងាច)។ បើអ្នកនិយាយ **Je mange du riz** គេយល់ថាអ្នកញ៉ាំបាយមែនទែន មិនមែនសំដៅលើអាហារទូទៅទេ។

  សំណួរ «ញ៉ាំបាយនៅ?» មិនមែនជាពាក្យរាក់ទាក់នៅបារាំងទេ។ គេអាចស្មានថាអ្នកចង់បបួលគេទៅញ៉ាំអី។
phrases:
  - { id: 1, speaker: b, fr: "Tu te lèves à quelle heure ?", km: "ឯងក្រោកពីដំណេកម៉ោងប៉ុន្មាន?" }
  - { id: 2, speaker: a, fr: "Je me lève à six heures.", km: "ខ្ញុំក្រោកម៉ោងប្រាំមួយ។" }
  - { id: 3, speaker: b, fr: "C'est tôt ! Qu'est-ce que tu fais le matin ?", km: "ព្រលឹមម្ល៉េះ! ពេលព្រឹកឯងធ្វើអ្វីខ្លះ?" }
  - { id: 4, speaker: a, fr: "Je prends une douche et je prépare le petit déjeuner.", km: "ខ្ញុំងូតទឹក ហើយរៀបចំអាហារពេលព្រឹក។" }
  - { id: 5, speaker: b, fr: "Et ensuite ?", km: "ចុះបន្ទាប់មក?" }
  - { id: 6, speaker: a, fr: "J'accompagne ma fille à l'école.", km: "ខ្ញុំជូនកូនស្រីទៅសាលា។" }
  - { id: 7, speaker: b, fr: "Tu commences le travail à quelle heure ?", km: "ឯងចូលធ្វើការម៉ោងប៉ុន្មាន?" }
  - { id: 8, speaker: a, fr: "À neuf heures. Je vais au bureau en métro.", km: "ម៉ោងប្រាំបួន។ ខ្ញុំជិះរថភ្លើងក្រោមដីទៅការិយាល័យ។" }
  - { id: 9, speaker: b, fr: "Tu déjeunes à la maison ?", km: "ឯងញ៉ាំបាយថ្ងៃត្រង់នៅផ្ទះមែនទេ?" }
  - { id: 10, speaker: a, fr: "Non, je déjeune avec mes collègues.", km: "ទេ ខ្ញុំញ៉ាំបាយថ្ងៃត្រង់ជាមួយមិត្តរួមការងារ។" }
  - { id: 11, speaker: b, fr: "Et le soir, tu rentres tard ?", km: "ចុះពេលល្ងាច ឯងមកផ្ទះយប់ទេ?" }
  - { id: 12, speaker: a, fr: "Vers dix-huit heures. On dîne en famille.", km: "ប្រហែលម៉ោងប្រាំមួយល្ងាច។ យើងញ៉ាំបាយល្ងាចជុំគ្រួសារ។" }
  - { id: 13, speaker: b, fr: "Tu regardes la télévision après ?", km: "រួចហើយ ឯងមើលទូរទស្សន៍ទេ?" }
  - { id: 14, speaker: a, fr: "Parfois, mais j'étudie le français tous les jours.", km: "ម្ដងម្កាល ប៉ុន្តែខ្ញុំរៀនភាសាបារាំងរាល់ថ្ងៃ។", say: { "tous": "tu" } }
  - { id: 15, speaker: b, fr: "Et tu te couches à quelle heure ?", km: "ហើយឯងចូលដេកម៉ោងប៉ុន្មាន?" }
  - { id: 16, speaker: a, fr: "Je me couche à vingt-deux heures.", km: "ខ្ញុំចូលដេកម៉ោងដប់យប់។" }
keywords:
  - { id: 21, fr: "se lever", km: "ក្រោក" }
  - { id: 22, fr: "le petit déjeuner", km: "អាហារពេលព្រឹក" }
  - { id: 23, fr: "déjeuner", km: "ញ៉ាំបាយថ្ងៃត្រង់" }
  - { id: 24, fr: "dîner", km: "ញ៉ាំបាយល្ងាច" }
  - { id: 25, fr: "se coucher", km: "ចូលដេក" }
