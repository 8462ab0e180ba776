id: c27
kind: conversation
level: A2
title: { km: "សាលារបស់កូន", en: "Your child's school", fr: "L'école des enfants" }
speakers:
  a: { name: "Sophea", km: "ម្ដាយសិស្ស" }
  b: { name: "L'enseignant", km: "គ្រូបង្រៀន" }
body: |
  ឪពុកម្ដាយខ្មែរហៅគ្រូរបស់កូនថា «លោកគ្រូ» ឬ «អ្នកគ្រូ»។ នៅបារាំង គ្រាន់តែហៅ **monsieur** ឬ **madame** ហើយគ្រូរំពឹងថាឪពុកម្ដាយនឹងមកសួរនាំ។ ដំណឹងទាំងអស់សរសេរក្នុង **le cahier de liaison** ដែលអ្នកគួរមើល និងចុះហត្ថលេខា។

  ការសិក្សាជាកាតព្វកិច្ចចាប់ពីអាយុបីឆ្នាំ។ លំដាប់សាលាគឺ **l'école maternelle** (មត្តេយ្យ) **l'école élémentaire** (បឋមសិក្សា) **le collège** (អនុវិទ្យាល័យ) និង **le lycée** (វិទ្យាល័យ)។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, monsieur. Je suis la mère de Lina.", km: "ជម្រាបសួរលោកគ្រូ។ ខ្ញុំជាម្ដាយរបស់លីណា។" }
  - { id: 2, speaker: b, fr: "Bonjour, madame. Merci d'être venue.", km: "ជម្រាបសួរអ្នកស្រី។ អរគុណដែលបានអញ្ជើញមក។" }
  - { id: 3, speaker: a, fr: "Comment ça se passe en classe ?", km: "តើកូនខ្ញុំរៀនយ៉ាងម៉េចដែរ?" }
  - { id: 4, speaker: b, fr: "Elle a fait beaucoup de progrès depuis la rentrée.", km: "នាងរីកចម្រើនច្រើន តាំងពីថ្ងៃចូលរៀនមក។" }
  - { id: 5, speaker: a, fr: "Il y a des matières qu'elle trouve difficiles ?", km: "មានមុខវិជ្ជាណាដែលនាងពិបាករៀនទេ?" }
  - { id: 6, speaker: b, fr: "Surtout la lecture. En calcul, elle est très forte.", km: "ជាពិសេសគឺអំណាន។ ខាងគិតលេខ នាងពូកែណាស់។" }
  - { id: 7, speaker: a, fr: "À la maison, nous ne parlons que khmer. C'est un problème ?", km: "នៅផ្ទះ យើងនិយាយតែភាសាខ្មែរ។ តើជាបញ្ហាទេ?", say: { "khmer": "kmɛʁ" } }
  - { id: 8, speaker: b, fr: "Pas du tout. Parler deux langues, c'est une chance.", km: "មិនជាបញ្ហាសោះ។ ចេះពីរភាសាជាសំណាងមួយ។" }
  - { id: 9, speaker: a, fr: "Comment est-ce que je peux l'aider pour ses devoirs ?", km: "តើខ្ញុំអាចជួយកិច្ចការសាលារបស់នាងយ៉ាងដូចម្ដេច?" }
  - { id: 10, speaker: b, fr: "Écoutez-la lire un quart d'heure chaque soir.", km: "សូមស្ដាប់នាងអានដប់ប្រាំនាទីរាល់ល្ងាច។" }
  - { id: 11, speaker: a, fr: "D'accord. Je voudrais aussi l'inscrire à la cantine.", km: "ចាស។ ខ្ញុំក៏ចង់ចុះឈ្មោះឱ្យនាងញ៉ាំបាយនៅសាលាដែរ។" }
  - { id: 12, speaker: b, fr: "C'est la mairie qui s'en occupe.", km: "រឿងនោះ សាលាក្រុងជាអ្នកទទួលបន្ទុក។" }
  - { id: 13, speaker: a, fr: "Jeudi, elle sera absente. Elle va chez le dentiste.", km: "ថ្ងៃព្រហស្បតិ៍ នាងនឹងអវត្តមាន។ នាងទៅជួបពេទ្យធ្មេញ។" }
  - { id: 14, speaker: b, fr: "Écrivez-moi un mot dans le cahier de liaison.", km: "សូមសរសេរប្រាប់ខ្ញុំក្នុងសៀវភៅទំនាក់ទំនង។" }
  - { id: 15, speaker: a, fr: "Je le ferai ce soir. Merci pour vos conseils.", km: "ល្ងាចនេះខ្ញុំនឹងសរសេរ។ អរគុណចំពោះដំបូន្មានរបស់លោកគ្រូ។" }
keywords:
  - { id: 21, fr: "la rentrée", km: "ការចូលឆ្នាំសិក្សាថ្មី" }
  - { id: 22, fr: "une matière", km: "មុខវិជ្ជា" }
  - { id: 23, fr: "les devoirs", km: "កិច្ចការសាលាធ្វើនៅផ្ទះ" }
  - { id: 24, fr: "la cantine", km: "អាហារដ្ឋានសាលា" }
  - { id: 25, fr: "la mairie", km: "សាលាក្រុង ឬសាលាឃុំ" }
