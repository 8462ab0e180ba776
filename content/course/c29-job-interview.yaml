id: c29
kind: conversation
level: B1
title: { km: "សម្ភាសន៍ការងារ", en: "Job interview", fr: "L'entretien d'embauche" }
speakers:
  a: { name: "Bopha", km: "បេក្ខនារី" }
  b: { name: "Le recruteur", km: "អ្នកជ្រើសរើសបុគ្គលិក" }
body: |
  ខ្មែរនិយមបន្ទាបខ្លួនថា «ខ្ញុំចេះតិចតួចទេ»។ អ្នកសម្ភាសបារាំងនឹងជឿតាមពាក្យនោះត្រង់ៗ។ ចូរមើលមុខគាត់ ប្រាប់អ្វីដែលអ្នកចេះ ហើយលើកឧទាហរណ៍ជាក់ស្ដែង៖ **Je m'occupais de…** (ខ្ញុំធ្លាប់ទទួលបន្ទុក…)។ នៅចុងបញ្ចប់ គួរសួរសំណួរយ៉ាងតិចមួយ។

  **Un CDI** ជាកិច្ចសន្យាគ្មានកំណត់ថិរវេលា **un CDD** មានកំណត់។ ប្រាក់ខែ **brut** គឺមុនកាត់ភាគទាន រីឯ **net** គឺក្រោយកាត់។
phrases:
  - { id: 1, speaker: b, fr: "J'ai lu votre CV. Pourriez-vous me présenter votre parcours ?", km: "ខ្ញុំបានអានប្រវត្តិរូបរបស់អ្នកហើយ។ សូមរៀបរាប់ពីប្រវត្តិការងារបន្តិចបានទេ?", say: { "CV": "seve" } }
  - { id: 2, speaker: a, fr: "J'ai travaillé pendant cinq ans dans un grand hôtel au Cambodge.", km: "ខ្ញុំបានធ្វើការប្រាំឆ្នាំនៅសណ្ឋាគារធំមួយនៅកម្ពុជា។" }
  - { id: 3, speaker: b, fr: "Quelles étaient vos responsabilités ?", km: "តើអ្នកមានភារកិច្ចអ្វីខ្លះ?" }
  - { id: 4, speaker: a, fr: "Je m'occupais des réservations et je formais les nouveaux employés.", km: "ខ្ញុំទទួលបន្ទុកការកក់បន្ទប់ និងបណ្ដុះបណ្ដាលបុគ្គលិកថ្មី។" }
  - { id: 5, speaker: b, fr: "Pourquoi ce poste vous intéresse-t-il ?", km: "ហេតុអ្វីអ្នកចាប់អារម្មណ៍នឹងមុខតំណែងនេះ?" }
  - { id: 6, speaker: a, fr: "J'aime le contact avec les clients et j'aimerais utiliser mes trois langues.", km: "ខ្ញុំចូលចិត្តទាក់ទងជាមួយភ្ញៀវ ហើយចង់ប្រើភាសាទាំងបីដែលខ្ញុំចេះ។" }
  - { id: 7, speaker: b, fr: "Quelle est votre principale qualité ?", km: "តើចំណុចខ្លាំងជាងគេរបស់អ្នកជាអ្វី?" }
  - { id: 8, speaker: a, fr: "Je garde mon calme. Un soir où l'hôtel était complet, j'ai relogé tout un groupe.", km: "ខ្ញុំមិនស្លន់ស្លោ។ យប់មួយដែលសណ្ឋាគារពេញ ខ្ញុំបានរកកន្លែងស្នាក់ថ្មីឱ្យភ្ញៀវមួយក្រុម។" }
  - { id: 9, speaker: b, fr: "Et qu'aimeriez-vous améliorer ?", km: "ចុះអ្នកចង់កែលម្អចំណុចណា?" }
  - { id: 10, speaker: a, fr: "Mon français écrit. C'est pour cela que je prends des cours du soir.", km: "ការសរសេរភាសាបារាំង។ ហេតុនេះហើយទើបខ្ញុំរៀនថ្នាក់ពេលល្ងាច។" }
  - { id: 11, speaker: b, fr: "Quand pourriez-vous commencer ?", km: "តើអ្នកអាចចាប់ផ្ដើមបាននៅពេលណា?" }
  - { id: 12, speaker: a, fr: "Dès le mois prochain. De quel type de contrat s'agit-il ?", km: "ចាប់ពីខែក្រោយ។ តើជាកិច្ចសន្យាប្រភេទណាដែរ?" }
  - { id: 13, speaker: b, fr: "C'est un CDI à temps plein, avec deux mois de période d'essai.", km: "ជាកិច្ចសន្យាអចិន្ត្រៃយ៍ពេញម៉ោង ដោយសាកល្បងពីរខែ។", say: { "CDI": "sedei" } }
  - { id: 14, speaker: a, fr: "Et quel serait le salaire ?", km: "ចុះប្រាក់ខែប៉ុន្មានដែរ?" }
  - { id: 15, speaker: b, fr: "Deux mille cent euros brut. Vous aurez notre réponse vendredi.", km: "ពីរពាន់មួយរយអឺរ៉ូមុនកាត់ភាគទាន។ យើងនឹងឆ្លើយតបនៅថ្ងៃសុក្រ។", say: { "brut": "bʁyt" } }
  - { id: 16, speaker: a, fr: "Je vous remercie de m'avoir reçue.", km: "សូមអរគុណលោកដែលបានទទួលជួបខ្ញុំ។" }
keywords:
  - { id: 21, fr: "un entretien", km: "ការសម្ភាស" }
  - { id: 22, fr: "un poste", km: "មុខតំណែង" }
  - { id: 23, fr: "un contrat", km: "កិច្ចសន្យា" }
  - { id: 24, fr: "le salaire", km: "ប្រាក់ខែ" }
  - { id: 25, fr: "une période d'essai", km: "រយៈពេលសាកល្បងការងារ" }
