id: c19
kind: conversation
level: A2
title: { km: "ទូរសព្ទណាត់ជួប", en: "Calls and appointments", fr: "Prendre rendez-vous" }
speakers:
  a: { name: "Sophea", km: "អ្នកហៅទូរសព្ទ" }
  b: { name: "Le secrétaire", km: "លេខាធិការ" }
body: |
  នៅកម្ពុជា យើងអាចដើរចូលគ្លីនិក ឬធនាគារបានភ្លាម។ នៅបារាំង ស្ទើរគ្រប់កន្លែងត្រូវ **prendre rendez-vous** (ណាត់ជួប) ជាមុន។ បើទៅមិនបាន ត្រូវទូរសព្ទទៅ **annuler** (លុបចោល) ឬ **reporter** (លើកពេល)។

  ពាក្យ **Allô** ប្រើតែក្នុងទូរសព្ទប៉ុណ្ណោះ។ បើអ្នកឮ **Ne quittez pas** មានន័យថា «សូមរង់ចាំ កុំទាន់បិទ»។
phrases:
  - { id: 1, speaker: b, fr: "Cabinet du docteur Moreau, bonjour.", km: "បន្ទប់ពិគ្រោះជំងឺរបស់វេជ្ជបណ្ឌិតម៉ូរ៉ូ សូមជម្រាបសួរ។" }
  - { id: 2, speaker: a, fr: "Allô, bonjour. Je voudrais prendre rendez-vous.", km: "អាឡូ ជម្រាបសួរ។ ខ្ញុំចង់សុំណាត់ជួប។" }
  - { id: 3, speaker: b, fr: "Ne quittez pas, je regarde l'agenda. Mardi matin, ça vous convient ?", km: "សូមរង់ចាំ ខ្ញុំមើលកាលវិភាគសិន។ ព្រឹកថ្ងៃអង្គារបានទេ?", say: { "convient": "kɔ̃vjɛ̃" } }
  - { id: 4, speaker: a, fr: "Pardon, je vous entends mal. Quel jour ?", km: "សុំទោស ខ្ញុំស្ដាប់មិនសូវឮ។ ថ្ងៃអ្វី?" }
  - { id: 5, speaker: b, fr: "Mardi, à dix heures et demie.", km: "ថ្ងៃអង្គារ ម៉ោងដប់កន្លះ។" }
  - { id: 6, speaker: a, fr: "Je ne suis pas disponible le matin.", km: "ពេលព្រឹកខ្ញុំមិនទំនេរទេ។" }
  - { id: 7, speaker: b, fr: "Alors, jeudi quinze, à dix-sept heures ?", km: "អ៊ីចឹង ថ្ងៃព្រហស្បតិ៍ទីដប់ប្រាំ ម៉ោងប្រាំល្ងាចបានទេ?" }
  - { id: 8, speaker: a, fr: "Oui, c'est parfait.", km: "ចាស ល្អណាស់។" }
  - { id: 9, speaker: b, fr: "Votre nom et votre numéro, s'il vous plaît ?", km: "សុំឈ្មោះ និងលេខទូរសព្ទរបស់អ្នកស្រី។" }
  - { id: 10, speaker: a, fr: "Madame Lim, au zéro six, trente-neuf, quatre-vingt-dix-huit, douze, quarante.", km: "អ្នកស្រីលឹម លេខ ០៦ ៣៩ ៩៨ ១២ ៤០។", say: { "Lim": "lim" } }
  - { id: 11, speaker: b, fr: "C'est noté. Pour annuler, appelez la veille.", km: "ខ្ញុំកត់ហើយ។ បើចង់លុបចោល សូមទូរសព្ទមកមុនមួយថ្ងៃ។" }
  - { id: 12, speaker: a, fr: "Entendu. Est-ce que je peux parler au docteur ?", km: "ចាស។ តើខ្ញុំអាចនិយាយជាមួយលោកគ្រូពេទ្យបានទេ?" }
  - { id: 13, speaker: b, fr: "Il est occupé. Vous voulez laisser un message ?", km: "គាត់កំពុងរវល់។ អ្នកស្រីចង់ផ្ដាំអ្វីទេ?" }
  - { id: 14, speaker: a, fr: "Non, merci. Je vais rappeler plus tard.", km: "ទេ អរគុណ។ ចាំខ្ញុំទូរសព្ទមកម្ដងទៀតពេលក្រោយ។", say: { "plus": "ply" } }
  - { id: 15, speaker: b, fr: "Très bien. À jeudi, madame.", km: "បាទ។ ជួបគ្នាថ្ងៃព្រហស្បតិ៍ អ្នកស្រី។" }
keywords:
  - { id: 21, fr: "un rendez-vous", km: "ការណាត់ជួប" }
  - { id: 22, fr: "disponible", km: "ទំនេរ" }
  - { id: 23, fr: "annuler", km: "លុបចោល" }
  - { id: 24, fr: "rappeler", km: "ទូរសព្ទម្ដងទៀត" }
  - { id: 25, fr: "un message", km: "សារ ឬបណ្ដាំ" }
