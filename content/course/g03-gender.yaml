id: g03
kind: grammar
level: A1
title: { km: "ភេទនាម៖ un, une", en: "Gender: un, une", fr: "Le genre : un, une" }
body: |
  ក្នុងភាសាខ្មែរ មានតែមនុស្ស និងសត្វទេដែលមានប្រុសស្រី ឬឈ្មោលញី។ ក្នុងភាសាបារាំង នាមទាំងអស់មានភេទ សូម្បីតែតុ និងសៀវភៅ។ ភេទនេះជារឿងវេយ្យាករណ៍ មិនទាក់ទងនឹងន័យទេ៖ **une chemise** (អាវបុរស) ជានាមភេទស្រី។

  ## ពាក្យនាំមុខនាម
  ខ្មែរថា «សៀវភៅមួយ»។ បារាំងដាក់ «មួយ» នៅខាងមុខ៖ **un** សម្រាប់ភេទប្រុស (**un livre**) និង **une** សម្រាប់ភេទស្រី (**une table**)។ គេប្រើវាពេលនិយាយដល់របស់មួយជាលើកដំបូង ទោះខ្មែរមិនថា «មួយ» ក៏ដោយ។

  ## កន្ទុយពាក្យជួយទាយ
  | កន្ទុយ | ភាគច្រើន | ឧទាហរណ៍ |
  |---|---|---|
  | **-tion** | ស្រី | **une question** |
  | **-ette** | ស្រី | **une baguette** |
  | **-ure** | ស្រី | **une voiture** |
  | **-ment** | ប្រុស | **un document** |
  | **-age** | ប្រុស | **un village** |
  | **-eau** | ប្រុស | **un cadeau** |

  ## នាមសម្រាប់មនុស្ស
  សម្រាប់ស្ត្រី គេច្រើនថែម **-e**៖ **un ami, une amie** និង **un étudiant, une étudiante**។

  ## កំហុសដែលជួបញឹកញាប់
  បើទន្ទេញតែនាមទទេ អ្នកនឹងមិនដឹងភេទវាទេ។ ចូរទន្ទេញ **une maison** ជាប់គ្នា ដូចជាពាក្យតែមួយ។
phrases:
  - { id: 1, fr: "C'est un livre.", km: "នេះជាសៀវភៅ។" }
  - { id: 2, fr: "C'est une table.", km: "នេះជាតុ។" }
  - { id: 3, fr: "Voici un cadeau.", km: "នេះជាកាដូមួយ។" }
  - { id: 4, fr: "Une question, s'il vous plaît.", km: "សុំសួរមួយសំណួរ។" }
  - { id: 5, fr: "Voilà un vélo et une voiture.", km: "នោះកង់មួយ និងឡានមួយ។" }
  - { id: 6, fr: "Paul est un ami.", km: "ប៉ូលជាមិត្តម្នាក់។" }
  - { id: 7, fr: "Marie est une amie.", km: "ម៉ារីជាមិត្តម្នាក់។" }
  - { id: 8, fr: "C'est une maison dans un village.", km: "នេះជាផ្ទះមួយនៅក្នុងភូមិមួយ។" }
questions:
  - { id: 1, type: choice, prompt: "មើលកន្ទុយពាក្យ។ តើនាមណាជាភេទស្រី?", answer: "station", wrong: ["bateau", "fromage", "moment"], why: "នាមដែលបញ្ចប់ដោយ -tion ជាភេទស្រី៖ une station។" }
  - { id: 2, type: choice, prompt: "មើលកន្ទុយពាក្យ។ តើនាមណាជាភេទប្រុស?", answer: "médicament", wrong: ["voiture", "baguette", "question"], why: "នាមដែលបញ្ចប់ដោយ -ment ជាភេទប្រុស៖ un médicament (ថ្នាំ)។" }
  - { id: 3, type: choice, prompt: "តើមួយណាត្រឹមត្រូវ?", answer: "une maison", wrong: ["un table", "une cadeau", "un voiture"], why: "maison ជាភេទស្រី។ ពាក្យផ្សេងទៀតគឺ une table, un cadeau, une voiture។" }
  - { id: 4, type: choice, prompt: "តើ «និស្សិតស្រីម្នាក់» ថាម៉េច?", answer: "une étudiante", wrong: ["un étudiante", "une étudiant", "étudiante une"], why: "សម្រាប់ស្ត្រី ប្រើ une នៅមុខ ហើយថែម -e នៅចុងនាម។" }
  - { id: 5, type: typed, prompt: "សរសេរ un ឬ une។", text: "C'est ___ village.", answer: "un", why: "village បញ្ចប់ដោយ -age ហើយជាភេទប្រុស។" }
  - { id: 6, type: typed, prompt: "សរសេរ un ឬ une។", text: "Voici ___ fourchette.", answer: "une", why: "fourchette (សម) បញ្ចប់ដោយ -ette ហើយជាភេទស្រី។" }
  - { id: 7, type: typed, prompt: "ប្ដូរ un ami ទៅជាភេទស្រី។", text: "une ___", answer: "amie", why: "ថែម -e ប៉ុន្តែសំឡេងនៅដដែល។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ពាក្យនាំមុខ។ តើអ្នកឮអ្វី?", answer: "une amie", wrong: ["un ami", "un mari", "une année"], ipa: ["yn ami", "œ̃ n‿ami", "œ̃ maʁi", "yn ane"], why: "ami និង amie អានដូចគ្នា មានតែ une ទេដែលប្រាប់ថាជាស្ត្រី។" }
  - { id: 9, type: listen, prompt: "ប្រុស ឬស្រី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "un client", wrong: ["une cliente", "un étudiant", "une étudiante"], ipa: ["œ̃ klijɑ̃", "yn klijɑ̃t", "œ̃ n‿etydjɑ̃", "yn etydjɑ̃t"], why: "un client (អតិថិជនប្រុស) គ្មានសំឡេង t នៅចុងទេ។" }
  - { id: 10, type: choice, prompt: "តើ «នេះជាឡាន» ថាម៉េច?", answer: "C'est une voiture.", wrong: ["C'est voiture.", "C'est un voiture.", "C'est voiture une."], why: "voiture ជាភេទស្រី ហើយត្រូវមាន une នៅខាងមុខ។" }
