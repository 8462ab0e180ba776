id: c17
kind: conversation
level: A2
title: { km: "ធ្វើការទទួលភ្ញៀវ", en: "Working at reception", fr: "À la réception" }
speakers:
  a: { name: "Bopha", km: "អ្នកទទួលភ្ញៀវ" }
  b: { name: "Le client", km: "ភ្ញៀវ" }
body: |
  ខ្មែរមានពាក្យ «សូមអញ្ជើញ» សម្រាប់ភ្ញៀវ។ ក្នុងភាសាបារាំង គឺ **Veuillez** បន្តដោយកិរិយាសព្ទទម្រង់ដើម៖ **Veuillez signer ici**។ វាគួរសមជាង **Signez ici**។

  យើងហៅភ្ញៀវតាមនាមខ្លួន ប៉ុន្តែក្រោយ **monsieur** ឬ **madame** ត្រូវប្រើនាមត្រកូល។ ភ្ញៀវឈ្មោះ **Pierre Martin** ត្រូវហៅថា **monsieur Martin**។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, monsieur. Bienvenue à Siem Reap.", km: "ជម្រាបសួរលោក។ សូមស្វាគមន៍មកកាន់សៀមរាប។", say: { "Siem": "sjɛm", "Reap": "ʁeap" } }
  - { id: 2, speaker: b, fr: "Bonjour. J'ai une réservation.", km: "ជម្រាបសួរ។ ខ្ញុំបានកក់បន្ទប់ទុក។" }
  - { id: 3, speaker: a, fr: "C'est à quel nom, s'il vous plaît ?", km: "តើលោកកក់ក្នុងឈ្មោះអ្វីដែរ?" }
  - { id: 4, speaker: b, fr: "Au nom de Martin, pour trois nuits.", km: "ឈ្មោះម៉ាតាំង សម្រាប់បីយប់។" }
  - { id: 5, speaker: a, fr: "En effet. Puis-je voir votre passeport ?", km: "ចាស ត្រូវហើយ។ ខ្ញុំសុំមើលលិខិតឆ្លងដែនរបស់លោកបានទេ?" }
  - { id: 6, speaker: b, fr: "Le voici. La chambre est prête ?", km: "នេះបាទ។ បន្ទប់រៀបចំរួចហើយឬនៅ?" }
  - { id: 7, speaker: a, fr: "Presque. Veuillez vous asseoir et remplir cette fiche.", km: "ជិតរួចហើយ។ សូមអញ្ជើញអង្គុយ ហើយបំពេញក្រដាសនេះ។" }
  - { id: 8, speaker: b, fr: "On peut boire l'eau du robinet ?", km: "ទឹកម៉ាស៊ីនអាចផឹកបានទេ?" }
  - { id: 9, speaker: a, fr: "Prenez plutôt les bouteilles dans la chambre. Elles sont gratuites.", km: "សូមពិសាទឹកដបក្នុងបន្ទប់វិញ។ មិនគិតថ្លៃទេ។" }
  - { id: 10, speaker: b, fr: "Demain, je voudrais voir le lever du soleil sur les temples.", km: "ស្អែក ខ្ញុំចង់ទៅមើលថ្ងៃរះនៅប្រាសាទ។" }
  - { id: 11, speaker: a, fr: "Je peux vous réserver un tuk-tuk pour la journée.", km: "ខ្ញុំអាចកក់តុកតុកពេញមួយថ្ងៃជូនលោកបាន។", say: { "tuk-tuk": "tuktuk" } }
  - { id: 12, speaker: b, fr: "Volontiers. Il faut partir à quelle heure ?", km: "ល្អណាស់។ ត្រូវចេញម៉ោងប៉ុន្មាន?" }
  - { id: 13, speaker: a, fr: "Soyez à la réception à cinq heures moins le quart.", km: "សូមមកដល់កន្លែងទទួលភ្ញៀវនៅម៉ោងប្រាំខ្វះដប់ប្រាំនាទី។" }
  - { id: 14, speaker: b, fr: "Vous pouvez me réveiller à quatre heures ?", km: "សូមដាស់ខ្ញុំនៅម៉ោងបួនបានទេ?" }
  - { id: 15, speaker: a, fr: "C'est noté. Bon séjour, monsieur Martin !", km: "ខ្ញុំកត់ទុកហើយ។ សូមលោកម៉ាតាំងស្នាក់នៅដោយរីករាយ!" }
keywords:
  - { id: 21, fr: "la réception", km: "កន្លែងទទួលភ្ញៀវ" }
  - { id: 22, fr: "une réservation", km: "ការកក់" }
  - { id: 23, fr: "une fiche", km: "ក្រដាសបំពេញព័ត៌មាន" }
  - { id: 24, fr: "un séjour", km: "ការស្នាក់នៅ" }
  - { id: 25, fr: "gratuit", km: "ឥតគិតថ្លៃ" }
