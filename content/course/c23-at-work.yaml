id: c23
kind: conversation
level: A2
title: { km: "នៅកន្លែងធ្វើការ", en: "At work", fr: "Au travail" }
speakers:
  a: { name: "Sophea", km: "បុគ្គលិកថ្មី" }
  b: { name: "Julien", km: "មិត្តរួមការងារ" }
body: |
  នៅកន្លែងធ្វើការ ចូរផ្ដើមដោយ **vous** ហើយចាំឱ្យគេស្នើថា **On peut se tutoyer** (យើងហៅគ្នា **tu** ក៏បាន)។ មិត្តរួមការងារច្រើនហៅគ្នា **tu** ទោះអាយុខុសគ្នាឆ្ងាយក៏ដោយ ព្រោះគេមិនរាប់បងប្អូនដូចយើងទេ។

  ការសួរ ឬការប្រាប់មុនថាធ្វើមិនទាន់ មិនធ្វើឱ្យបាត់មុខទេ។ បើអ្នកនៅស្ងៀម គេនឹងគិតថាអ្នកយល់អស់ហើយ។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, je suis la nouvelle comptable.", km: "ជម្រាបសួរ ខ្ញុំជាគណនេយ្យករថ្មី។" }
  - { id: 2, speaker: b, fr: "Bienvenue dans l'équipe ! On peut se tutoyer ?", km: "សូមស្វាគមន៍មកកាន់ក្រុមយើង! យើងហៅគ្នាបែបស្និទ្ធស្នាលបានទេ?" }
  - { id: 3, speaker: a, fr: "Bien sûr. Quels sont les horaires ?", km: "បានតើ។ តើម៉ោងធ្វើការយ៉ាងម៉េចដែរ?" }
  - { id: 4, speaker: b, fr: "De neuf heures à dix-sept heures, avec une heure de pause.", km: "ពីម៉ោងប្រាំបួនព្រឹកដល់ម៉ោងប្រាំល្ងាច ដោយសម្រាកមួយម៉ោង។" }
  - { id: 5, speaker: a, fr: "Par quoi est-ce que je commence ?", km: "តើខ្ញុំត្រូវចាប់ផ្ដើមពីអ្វីមុន?" }
  - { id: 6, speaker: b, fr: "Vérifie ces factures et envoie-les à la directrice.", km: "ពិនិត្យវិក្កយបត្រទាំងនេះ រួចផ្ញើទៅនាយិកា។" }
  - { id: 7, speaker: a, fr: "Je ne connais pas ce logiciel. Tu peux me montrer ?", km: "ខ្ញុំមិនចេះប្រើកម្មវិធីនេះទេ។ ជួយបង្ហាញខ្ញុំបានទេ?" }
  - { id: 8, speaker: b, fr: "Pas de souci. Tu cliques ici, puis tu enregistres.", km: "គ្មានបញ្ហាទេ។ ចុចត្រង់នេះ រួចរក្សាទុក។" }
  - { id: 9, speaker: a, fr: "J'ai compris. C'est pour quand ?", km: "ខ្ញុំយល់ហើយ។ ត្រូវឱ្យរួចពេលណា?" }
  - { id: 10, speaker: b, fr: "Pour la réunion de demain matin.", km: "ឱ្យទាន់ការប្រជុំព្រឹកស្អែក។" }
  - { id: 11, speaker: a, fr: "D'accord. Et pour prendre un congé, je demande à qui ?", km: "ចាស។ ចុះបើចង់សុំច្បាប់ឈប់ ត្រូវសុំនរណា?" }
  - { id: 12, speaker: b, fr: "À la directrice. Tu lui écris un mois à l'avance.", km: "សុំនាយិកា។ សរសេរទៅគាត់មុនមួយខែ។" }
  - { id: 13, speaker: a, fr: "Et si je suis malade ?", km: "ចុះបើខ្ញុំឈឺ?" }
  - { id: 14, speaker: b, fr: "Tu la préviens tout de suite et tu envoies ton arrêt de travail.", km: "ប្រាប់គាត់ភ្លាម ហើយផ្ញើលិខិតឈប់សម្រាកពីគ្រូពេទ្យមក។" }
  - { id: 15, speaker: a, fr: "Merci, c'est clair. Je me mets au travail.", km: "អរគុណ ច្បាស់ហើយ។ ខ្ញុំចាប់ផ្ដើមធ្វើការហើយ។" }
keywords:
  - { id: 21, fr: "une équipe", km: "ក្រុមការងារ" }
  - { id: 22, fr: "les horaires", km: "ម៉ោងធ្វើការ" }
  - { id: 23, fr: "une réunion", km: "ការប្រជុំ" }
  - { id: 24, fr: "un congé", km: "ការឈប់សម្រាក" }
  - { id: 25, fr: "prévenir", km: "ជូនដំណឹង" }
