id: c30
kind: conversation
level: B1
title: { km: "នាំភ្ញៀវនៅអង្គរ", en: "Guiding at Angkor", fr: "Guider à Angkor" }
speakers:
  a: { name: "Vannak", km: "មគ្គុទ្ទេសក៍" }
  b: { name: "La touriste", km: "ភ្ញៀវទេសចរ" }
body: |
  ប្រាសាទបុរាណគឺ **un temple** មិនមែន **un château** ទេ ហើយវត្តដែលមានព្រះសង្ឃគង់នៅគឺ **une pagode**។ ភាសាបារាំងគ្មានរាជសព្ទ ឬសង្ឃសព្ទទេ ដូច្នេះប្រើកិរិយាសព្ទធម្មតាសម្រាប់ព្រះមហាក្សត្រ និងព្រះសង្ឃបាន ដោយមិនខុសគួរសម។

  ពេលនិយាយពីបុណ្យ ចូរថែមពាក្យពន្យល់៖ ភ្ជុំបិណ្ឌគឺ **la fête des ancêtres** បុណ្យអុំទូកគឺ **la fête des Eaux**។ ចូរប្រាប់ឆ្នាំតាមគ្រិស្តសករាជ ព្រោះភ្ញៀវមិនស្គាល់ពុទ្ធសករាជទេ។
phrases:
  - { id: 1, speaker: a, fr: "Voici Angkor Vat, le plus célèbre des temples khmers.", km: "នេះគឺអង្គរវត្ត ជាប្រាសាទខ្មែរដែលល្បីជាងគេ។", say: { "Angkor": "ɑ̃kɔʁ", "Vat": "vat", "plus": "ply", "khmers": "kmɛʁ" } }
  - { id: 2, speaker: b, fr: "C'est impressionnant ! De quand date-t-il ?", km: "អស្ចារ្យមែន! តើកសាងតាំងពីពេលណា?" }
  - { id: 3, speaker: a, fr: "Le roi Suryavarman deux l'a fait construire au douzième siècle.", km: "ព្រះបាទសូរ្យវរ្ម័នទីពីរបានឱ្យកសាងនៅសតវត្សរ៍ទីដប់ពីរ។", say: { "Suryavarman": "suʁjavaʁman" } }
  - { id: 4, speaker: b, fr: "C'était déjà un temple bouddhiste ?", km: "តើកាលនោះជាប្រាសាទព្រះពុទ្ធសាសនារួចហើយឬ?" }
  - { id: 5, speaker: a, fr: "Non, il était dédié à Vishnou. Il est devenu bouddhiste ensuite.", km: "ទេ ដើមឡើយឧទ្ទិសដល់ព្រះវិស្ណុ។ ក្រោយមកទើបក្លាយជាប្រាសាទព្រះពុទ្ធសាសនា។", say: { "Vishnou": "viʃnu" } }
  - { id: 6, speaker: b, fr: "Que représentent ces sculptures ?", km: "តើចម្លាក់ទាំងនេះតំណាងឱ្យអ្វី?" }
  - { id: 7, speaker: a, fr: "Ce sont des danseuses célestes, qu'on appelle apsaras.", km: "ជាអ្នករបាំឋានសួគ៌ ដែលយើងហៅថាអប្សរា។", say: { "apsaras": "apsaʁa" } }
  - { id: 8, speaker: b, fr: "On a le droit de monter dans la tour centrale ?", km: "តើគេអនុញ្ញាតឱ្យឡើងប្រាង្គកណ្ដាលទេ?" }
  - { id: 9, speaker: a, fr: "Oui, mais il faut se couvrir les épaules et les genoux.", km: "បាទ ប៉ុន្តែត្រូវស្លៀកពាក់ឱ្យជិតស្មា និងជង្គង់។" }
  - { id: 10, speaker: b, fr: "Ce matin, il y avait beaucoup de monde à la pagode. Pourquoi ?", km: "ព្រឹកមិញ មានមនុស្សច្រើននៅវត្ត។ ហេតុអ្វីដែរ?" }
  - { id: 11, speaker: a, fr: "C'est Pchum Ben. On offre de la nourriture aux moines pour nos ancêtres.", km: "គឺបុណ្យភ្ជុំបិណ្ឌ។ យើងប្រគេនចង្ហាន់ព្រះសង្ឃ ដើម្បីឧទ្ទិសដល់បុព្វការីជន។", say: { "Pchum": "ptʃum", "Ben": "bɛn" } }
  - { id: 12, speaker: b, fr: "Quelles sont les autres grandes fêtes ?", km: "តើមានបុណ្យធំៗអ្វីទៀត?" }
  - { id: 13, speaker: a, fr: "Le Nouvel An, en avril, et la fête des Eaux, avec ses courses de pirogues.", km: "បុណ្យចូលឆ្នាំនៅខែមេសា និងបុណ្យអុំទូកដែលមានការប្រណាំងទូកង។" }
  - { id: 14, speaker: b, fr: "Il faudra que je revienne !", km: "ខ្ញុំត្រូវតែមកម្ដងទៀតហើយ!" }
  - { id: 15, speaker: a, fr: "Avec plaisir. Suivez-moi, et attention aux marches.", km: "ខ្ញុំស្វាគមន៍ជានិច្ច។ សូមអញ្ជើញតាមខ្ញុំ ហើយប្រយ័ត្នកាំជណ្ដើរ។" }
keywords:
  - { id: 21, fr: "un temple", km: "ប្រាសាទ" }
  - { id: 22, fr: "un siècle", km: "សតវត្សរ៍" }
  - { id: 23, fr: "une sculpture", km: "ចម្លាក់" }
  - { id: 24, fr: "une pagode", km: "វត្ត" }
  - { id: 25, fr: "un moine", km: "ព្រះសង្ឃ" }
  - { id: 26, fr: "les ancêtres", km: "ដូនតា" }
