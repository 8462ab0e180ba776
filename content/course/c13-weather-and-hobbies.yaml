id: c13
kind: conversation
level: A1
title: { km: "អាកាសធាតុ និងការកម្សាន្ត", en: "Weather and hobbies", fr: "Météo et loisirs" }
speakers:
  a: { name: "Dara", km: "ដារ៉ា" }
  b: { name: "Claire", km: "មិត្តបារាំង" }
body: |
  ខ្មែរនិយាយ «ក្ដៅណាស់» បានគ្រប់កាលៈទេសៈ។ បារាំងមានបីរបៀប៖ **Il fait chaud** សម្រាប់អាកាសធាតុ **J'ai chaud** សម្រាប់ខ្លួនយើង និង **C'est chaud** សម្រាប់របស់ ដូចជាស៊ុប។ ពាក្យ **froid** (ត្រជាក់ រងា) ក៏ប្រើដូចគ្នាដែរ។

  អាកាសធាតុជាប្រធានបទដ៏ល្អសម្រាប់ចាប់ផ្ដើមនិយាយលេង។ រីឯអាយុ និងប្រាក់ខែ គេមិនសួរអ្នកដែលទើបស្គាល់ទេ។
phrases:
  - { id: 1, speaker: a, fr: "Il fait froid aujourd'hui !", km: "ថ្ងៃនេះរងាណាស់!" }
  - { id: 2, speaker: b, fr: "Oui, il fait cinq degrés et il y a du vent.", km: "មែនហើយ ប្រាំអង្សា ហើយមានខ្យល់ទៀត។" }
  - { id: 3, speaker: a, fr: "Il neige ici en hiver ?", km: "នៅទីនេះ រដូវរងាមានធ្លាក់ព្រិលទេ?" }
  - { id: 4, speaker: b, fr: "Parfois. Quel temps fait-il au Cambodge ?", km: "ម្ដងម្កាល។ នៅកម្ពុជា អាកាសធាតុយ៉ាងម៉េចដែរ?" }
  - { id: 5, speaker: a, fr: "Il fait chaud toute l'année.", km: "ក្ដៅពេញមួយឆ្នាំ។" }
  - { id: 6, speaker: b, fr: "Et il pleut souvent ?", km: "ហើយមានភ្លៀងញឹកញាប់ទេ?" }
  - { id: 7, speaker: a, fr: "Oui, à la saison des pluies.", km: "បាទ នៅរដូវវស្សា។" }
  - { id: 8, speaker: b, fr: "Qu'est-ce que tu aimes faire le week-end ?", km: "ចុងសប្ដាហ៍ ឯងចូលចិត្តធ្វើអ្វី?", say: { "week-end": "wikɛnd" } }
  - { id: 9, speaker: a, fr: "Je joue au football et j'adore chanter. Et toi ?", km: "ខ្ញុំលេងបាល់ទាត់ ហើយចូលចិត្តច្រៀងណាស់។ ចុះឯង?", say: { "football": "futbol" } }
  - { id: 10, speaker: b, fr: "Moi, je fais du vélo et je joue de la guitare.", km: "ខ្ញុំវិញ ជិះកង់ និងលេងហ្គីតា។" }
  - { id: 11, speaker: a, fr: "Demain, il va faire beau ?", km: "ស្អែក មេឃល្អទេ?" }
  - { id: 12, speaker: b, fr: "Oui, il va y avoir du soleil.", km: "ល្អ នឹងមានពន្លឺថ្ងៃ។" }
  - { id: 13, speaker: a, fr: "Alors, on fait une promenade ?", km: "អ៊ីចឹង យើងទៅដើរលេងទេ?" }
  - { id: 14, speaker: b, fr: "Bonne idée ! Et s'il pleut, on va au cinéma.", km: "គំនិតល្អ! ហើយបើភ្លៀង យើងទៅមើលកុន។" }
  - { id: 15, speaker: a, fr: "D'accord. Je prends mon parapluie.", km: "យល់ព្រម។ ខ្ញុំយកឆ័ត្រទៅជាមួយ។" }
keywords:
  - { id: 21, fr: "le temps", km: "អាកាសធាតុ ឬពេលវេលា" }
  - { id: 22, fr: "la pluie", km: "ភ្លៀង" }
  - { id: 23, fr: "le soleil", km: "ព្រះអាទិត្យ" }
  - { id: 24, fr: "une saison", km: "រដូវ" }
  - { id: 25, fr: "une promenade", km: "ការដើរលេង" }
