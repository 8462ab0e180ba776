id: c22
kind: conversation
level: A2
title: { km: "សាកលវិទ្យាល័យ", en: "University and studies", fr: "À l'université" }
speakers:
  a: { name: "Dara", km: "និស្សិត" }
  b: { name: "La conseillère", km: "អ្នកប្រឹក្សាការសិក្សា" }
body: |
  ប្រយ័ត្នពាក្យ **passer un examen**៖ វាមានន័យត្រឹម «ចូលប្រឡង» ប៉ុណ្ណោះ។ «ប្រឡងជាប់» គឺ **réussir** ហើយ «ប្រឡងធ្លាក់» គឺ **rater** ឬ **échouer**។

  ពិន្ទុនៅបារាំងគិតលើ ២០ ហើយ **avoir la moyenne** គឺបានយ៉ាងតិច ១០។ សញ្ញាបត្រមានបីកម្រិត៖ **la licence** (បរិញ្ញាបត្រ) **le master** (អនុបណ្ឌិត) និង **le doctorat** (បណ្ឌិត)។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je viens pour mon inscription.", km: "ជម្រាបសួរ ខ្ញុំមកចុះឈ្មោះចូលរៀន។" }
  - { id: 2, speaker: b, fr: "Qu'est-ce que vous allez étudier ?", km: "តើប្អូននឹងរៀនជំនាញអ្វី?" }
  - { id: 3, speaker: a, fr: "L'informatique. J'entre en première année de master.", km: "ព័ត៌មានវិទ្យា។ ខ្ញុំចូលឆ្នាំទីមួយថ្នាក់អនុបណ្ឌិត។", say: { "master": "mastɛʁ" } }
  - { id: 4, speaker: b, fr: "Où avez-vous obtenu votre licence ?", km: "ប្អូនបានបរិញ្ញាបត្រនៅឯណា?" }
  - { id: 5, speaker: a, fr: "À Phnom Penh. Voici mon diplôme et sa traduction.", km: "នៅភ្នំពេញ។ នេះជាសញ្ញាបត្រខ្ញុំ និងច្បាប់បកប្រែ។", say: { "Phnom": "pnɔm", "Penh": "pɛn" } }
  - { id: 6, speaker: b, fr: "Vous avez passé un examen de français ?", km: "ប្អូនធ្លាប់ប្រឡងភាសាបារាំងទេ?" }
  - { id: 7, speaker: a, fr: "Oui, j'ai réussi le DELF en juin, et j'ai une bourse.", km: "បាទ ខ្ញុំប្រឡងជាប់ DELF កាលពីខែមិថុនា ហើយខ្ញុំមានអាហារូបករណ៍។", say: { "DELF": "dɛlf" } }
  - { id: 8, speaker: b, fr: "Félicitations ! Vous recevrez votre carte d'étudiant lundi.", km: "សូមអបអរសាទរ! ប្អូននឹងទទួលបានប័ណ្ណនិស្សិតនៅថ្ងៃចន្ទ។" }
  - { id: 9, speaker: a, fr: "Quand est-ce que les cours commencent ?", km: "តើចូលរៀននៅពេលណា?" }
  - { id: 10, speaker: b, fr: "Le douze septembre. L'emploi du temps est en ligne.", km: "ថ្ងៃទីដប់ពីរ ខែកញ្ញា។ កាលវិភាគមាននៅលើអ៊ីនធឺណិត។" }
  - { id: 11, speaker: a, fr: "Et les examens auront lieu quand ?", km: "ចុះការប្រឡងនឹងធ្វើនៅពេលណា?" }
  - { id: 12, speaker: b, fr: "À la fin de chaque semestre. Il faut avoir la moyenne.", km: "នៅចុងឆមាសនីមួយៗ។ ត្រូវប្រឡងឱ្យបានពិន្ទុមធ្យមភាគ។" }
  - { id: 13, speaker: a, fr: "J'ai encore du mal à prendre des notes en français.", km: "ខ្ញុំនៅពិបាកកត់មេរៀនជាភាសាបារាំង។" }
  - { id: 14, speaker: b, fr: "Il y a des cours de soutien gratuits à la bibliothèque.", km: "មានថ្នាក់បំប៉នឥតគិតថ្លៃនៅបណ្ណាល័យ។" }
  - { id: 15, speaker: a, fr: "Merci, j'irai m'inscrire demain.", km: "អរគុណ ស្អែកខ្ញុំនឹងទៅចុះឈ្មោះ។" }
keywords:
  - { id: 21, fr: "une inscription", km: "ការចុះឈ្មោះ" }
  - { id: 22, fr: "un diplôme", km: "សញ្ញាបត្រ" }
  - { id: 23, fr: "une bourse", km: "អាហារូបករណ៍" }
  - { id: 24, fr: "un emploi du temps", km: "កាលវិភាគ" }
  - { id: 25, fr: "réussir un examen", km: "ប្រឡងជាប់" }
