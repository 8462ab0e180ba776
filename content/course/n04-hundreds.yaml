id: n04
kind: numbers
level: A1
title: { km: "ខ្ទង់រយ", en: "Hundreds", fr: "Les centaines" }
body: |
  ខ្ទង់រយដើរតាមលំដាប់ដូចភាសាខ្មែរ៖ «ពីររយហាសិប» គឺ **deux cent cinquante**។ ខុសតែត្រង់ «មួយរយ» ដែលបារាំងនិយាយត្រឹម **cent** ដោយគ្មាន **un** នៅខាងមុខ។

  | លេខ | ពាក្យ |
  |---|---|
  | 100 | **cent** |
  | 101 | **cent un** |
  | 180 | **cent quatre-vingts** |
  | 200 | **deux cents** |
  | 210 | **deux cent dix** |

  ## ការសរសេរ
  ចាប់ពី ២០០ ឡើងទៅ **cent** មាន **-s** តែពេលជារយគត់៖ **trois cents** ប៉ុន្តែ **trois cent cinq**។ គ្មាន **et** នៅជាប់ក្រោយ **cent** ទេ។

  ## ការស្ដាប់
  លំដាប់ពាក្យសំខាន់ណាស់៖ **cent deux** គឺ ១០២ រីឯ **deux cents** គឺ ២០០។ ក្នុង **six cents** និង **huit cents** យើងមិនឮព្យញ្ជនៈចុងរបស់ **six** និង **huit** ទេ។

  កុំច្រឡំ **cent** (១០០) ដែលគ្មានព្យញ្ជនៈចុង ជាមួយ **cinq** (៥) ដែលបញ្ចប់ដោយសំឡេង **k**។
phrases:
  - { id: 1, fr: "cent", km: "មួយរយ (១០០)" }
  - { id: 2, fr: "cent un", km: "មួយរយមួយ (១០១)", say: { "cent": "sɑ̃" } }
  - { id: 3, fr: "cent quinze", km: "មួយរយដប់ប្រាំ (១១៥)" }
  - { id: 4, fr: "cent quatre-vingts", km: "មួយរយប៉ែតសិប (១៨០)" }
  - { id: 5, fr: "deux cents", km: "ពីររយ (២០០)" }
  - { id: 6, fr: "deux cent cinquante", km: "ពីររយហាសិប (២៥០)" }
  - { id: 7, fr: "cinq cents", km: "ប្រាំរយ (៥០០)" }
  - { id: 8, fr: "six cents", km: "ប្រាំមួយរយ (៦០០)", say: { "six": "si" } }
  - { id: 9, fr: "huit cent soixante-dix", km: "ប្រាំបីរយចិតសិប (៨៧០)", say: { "huit": "ɥi" } }
  - { id: 10, fr: "neuf cent quatre-vingt-dix-neuf", km: "ប្រាំបួនរយកៅសិបប្រាំបួន (៩៩៩)" }
  - { id: 11, fr: "Il y a trois cent soixante-cinq jours dans une année.", km: "មួយឆ្នាំមានបីរយហុកសិបប្រាំថ្ងៃ។" }
  - { id: 12, fr: "C'est la chambre quatre cent douze.", km: "គឺបន្ទប់លេខបួនរយដប់ពីរ។" }
  - { id: 13, fr: "Ce téléphone coûte sept cents euros.", km: "ទូរសព្ទនេះថ្លៃប្រាំពីររយអឺរ៉ូ។" }
questions:
  - { id: 1, type: choice, prompt: "តើ «មួយរយ» ថាម៉េច?", answer: "cent", wrong: ["un cent", "cent un", "cinq"], why: "១០០ គឺ cent ដោយគ្មាន un នៅមុខ។" }
  - { id: 2, type: choice, prompt: "តើលេខ ៣២០ សរសេរបែបណា?", answer: "trois cent vingt", wrong: ["trois cents vingt", "trois cent et vingt", "cent vingt-trois"], why: "មានលេខនៅពីក្រោយ ដូច្នេះ cent គ្មាន -s ទេ។" }
  - { id: 3, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "cinq cent soixante-douze", answer: "572", wrong: ["562", "512", "172"], why: "cinq cent គឺ ៥០០ ហើយ soixante-douze គឺ ៧២។" }
  - { id: 4, type: choice, prompt: "តើនេះជាលេខប៉ុន្មាន?", text: "cent quatre-vingts", answer: "180", wrong: ["124", "420", "480"], why: "cent គឺ ១០០ ហើយ quatre-vingts គឺ ៨០។" }
  - { id: 5, type: typed, prompt: "សរសេរលេខ ៤០០ ជាពាក្យបារាំង។", answer: "quatre cents", accepted: ["quatre-cents"], why: "៤០០ ជារយគត់ ដូច្នេះ cents មាន -s។" }
  - { id: 6, type: typed, prompt: "សរសេរលេខ ១០១ ជាពាក្យបារាំង។", answer: "cent un", accepted: ["cent-un"], why: "ក្រោយ cent គ្មាន et ទេ។" }
  - { id: 7, type: typed, prompt: "បំពេញលេខ ៩៣០។", text: "neuf ___ trente", answer: "cent", why: "ដោយសារមាន trente នៅពីក្រោយ cent មិនថែម -s ទេ។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់លំដាប់ពាក្យ។ តើអ្នកឮលេខណា?", answer: "cent deux", wrong: ["deux cents", "cent douze", "cent dix"], ipa: ["sɑ̃ dø", "dø sɑ̃", "sɑ̃ duz", "sɑ̃ dis"], why: "cent មកមុន deux ដូច្នេះគឺ ១០២។" }
  - { id: 9, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "six cents", wrong: ["sept cents", "cinq cents", "huit cents"], ipa: ["si sɑ̃", "sɛt sɑ̃", "sɛ̃k sɑ̃", "ɥi sɑ̃"], say: { "six": "si" }, why: "ក្នុង six cents (៦០០) ពាក្យ six បាត់សំឡេងចុង។" }
  - { id: 10, type: listen, prompt: "តើអ្នកឮលេខណា?", answer: "cent cinquante", wrong: ["cinq cent trente", "cent soixante", "cent cinq"], ipa: ["sɑ̃ sɛ̃kɑ̃t", "sɛ̃k sɑ̃ tʁɑ̃t", "sɑ̃ swasɑ̃t", "sɑ̃ sɛ̃k"], why: "cent (១០០) និង cinquante (៥០) រួមជា ១៥០។" }
