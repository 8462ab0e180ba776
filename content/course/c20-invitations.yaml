id: c20
kind: conversation
level: A2
title: { km: "អញ្ជើញ អរគុណ សុំទោស", en: "Inviting and apologising", fr: "Inviter et s'excuser" }
speakers:
  a: { name: "Dara", km: "ដារ៉ា" }
  b: { name: "Claire", km: "មិត្តបារាំង" }
body: |
  ដោយក្រែងចិត្ត យើងច្រើនឆ្លើយ «ចាំមើលសិន» ជំនួសការបដិសេធ។ នៅបារាំង បើអ្នកឆ្លើយ **oui** គេនឹងរៀបចំចំណែកអ្នកទុកពិតមែន។ បើទៅមិនបាន ចូរអរគុណ រួចប្រាប់ត្រង់ៗ៖ **C'est gentil, mais je ne peux pas**។

  ពេលទៅញ៉ាំបាយផ្ទះគេ គេនិយមយកផ្កា ឬបង្អែមទៅជាមួយ ហើយសួរម្ចាស់ផ្ទះជាមុន បើចង់នាំអ្នកផ្សេងទៅ។
phrases:
  - { id: 1, speaker: b, fr: "Excuse-moi pour le retard, j'ai raté mon train.", km: "សុំទោសដែលមកយឺត ខ្ញុំទៅមិនទាន់រថភ្លើង។" }
  - { id: 2, speaker: a, fr: "Ce n'est pas grave, je viens d'arriver.", km: "មិនអីទេ ខ្ញុំក៏ទើបតែមកដល់ដែរ។" }
  - { id: 3, speaker: b, fr: "Merci encore pour tes fleurs. Ça m'a fait très plaisir.", km: "អរគុណម្ដងទៀតសម្រាប់ផ្កា។ ខ្ញុំសប្បាយចិត្តណាស់។" }
  - { id: 4, speaker: a, fr: "De rien. Je suis désolé, je ne suis pas venu à ton anniversaire.", km: "មិនអីទេ។ ខ្ញុំសុំទោសដែលមិនបានទៅខួបកំណើតឯង។" }
  - { id: 5, speaker: b, fr: "Ne t'inquiète pas, je comprends.", km: "កុំបារម្ភអី ខ្ញុំយល់។" }
  - { id: 6, speaker: a, fr: "Ça te dit de venir dîner chez moi vendredi ?", km: "ថ្ងៃសុក្រ មកញ៉ាំបាយល្ងាចនៅផ្ទះខ្ញុំទេ?" }
  - { id: 7, speaker: b, fr: "C'est gentil, mais vendredi, je ne peux pas.", km: "អរគុណដែលបបួល ប៉ុន្តែថ្ងៃសុក្រខ្ញុំទៅមិនបានទេ។" }
  - { id: 8, speaker: a, fr: "Dommage ! Et samedi, tu es libre ?", km: "ស្ដាយណាស់! ចុះថ្ងៃសៅរ៍ ឯងទំនេរទេ?" }
  - { id: 9, speaker: b, fr: "Oui, avec plaisir. Je peux venir avec mon mari ?", km: "ទំនេរ ខ្ញុំរីករាយនឹងទៅ។ ខ្ញុំនាំប្ដីទៅផងបានទេ?" }
  - { id: 10, speaker: a, fr: "Bien sûr, il est le bienvenu.", km: "បានតើ ខ្ញុំស្វាគមន៍គាត់។" }
  - { id: 11, speaker: b, fr: "Qu'est-ce qu'on apporte ?", km: "ឱ្យពួកខ្ញុំយកអ្វីទៅ?" }
  - { id: 12, speaker: a, fr: "Un dessert, si tu veux. Je vais préparer un plat cambodgien.", km: "យកបង្អែមមកក៏បាន។ ខ្ញុំនឹងធ្វើម្ហូបខ្មែរមួយមុខ។" }
  - { id: 13, speaker: b, fr: "Génial ! On vient vers quelle heure ?", km: "អស្ចារ្យ! ឱ្យពួកខ្ញុំទៅប្រហែលម៉ោងប៉ុន្មាន?" }
  - { id: 14, speaker: a, fr: "Venez vers sept heures et demie.", km: "មកប្រហែលម៉ោងប្រាំពីរកន្លះមក។" }
  - { id: 15, speaker: b, fr: "Merci pour l'invitation. À samedi !", km: "អរគុណដែលបានអញ្ជើញ។ ជួបគ្នាថ្ងៃសៅរ៍!" }
keywords:
  - { id: 21, fr: "une invitation", km: "ការអញ្ជើញ" }
  - { id: 22, fr: "avec plaisir", km: "ដោយរីករាយ" }
  - { id: 23, fr: "désolé", km: "សុំទោស" }
  - { id: 24, fr: "Ce n'est pas grave.", km: "មិនអីទេ។" }
  - { id: 25, fr: "un anniversaire", km: "ខួបកំណើត" }
