- en: quantity surveying
  zh: 工料測量
  abbreviations: [QS]
  mainland: [工程造价管理]
  definition: The profession that measures construction work and manages its cost and contracts from first estimate to final account.
  definitionZh: 量度工程數量，並由初步估算至結算期間管理造價及合約的專業。
  related: [quantity-surveyor, measurement, cost-control]
- en: quantity surveyor
  zh: 工料測量師
  abbreviations: [QS]
  synonyms: [cost consultant]
  zhSynonyms: [工料測量員]
  mainland: [造价工程师, 造价师, 预算员]
  definition: The professional who prepares estimates and tender documents, values work and variations, and settles the final account.
  definitionZh: 負責編製估算及招標文件、評估已完成工程和工程變更的價值，以及辦理結算的專業人士。
  related: [quantity-surveying, bills-of-quantities, final-account]
- en: Royal Institution of Chartered Surveyors
  zh: 皇家特許測量師學會
  abbreviations: [RICS]
  zhSynonyms: [英國皇家特許測量師學會]
  definition: The United Kingdom-based professional body whose qualified members are known as chartered surveyors.
  definitionZh: 總部設於英國的測量專業團體，其正式會員稱為特許測量師。
  related: [quantity-surveyor, hong-kong-institute-of-surveyors]
- en: measurement
  zh: 計量
  zhSynonyms: [量度, 工程量計算]
  site: [度數, 計數]
  mainland: [工程计量]
  definition: Working out quantities of work from drawings or on site under agreed rules so that the work can be priced and paid for.
  definitionZh: 按議定規則從圖則或在工地計算工程數量，以供定價及付款。
  related: [taking-off, standard-method-of-measurement, remeasurement]
- en: standard method of measurement
  zh: 標準計量法
  abbreviations: [SMM, HKSMM, HKSMM4, HKSMM5]
  synonyms: [Hong Kong Standard Method of Measurement of Building Works]
  zhSynonyms: [標準計量方法, 標準量度方法]
  mainland: [工程量计算规则]
  definition: A published set of rules on how work is itemised, described and measured, so that all tenderers price on the same basis.
  definitionZh: 規定工程如何分項、描述及量度的一套規則，使所有投標者按相同基礎報價。
  related: [measurement, bills-of-quantities, item-coverage]
- en: Civil Engineering Standard Method of Measurement
  zh: 土木工程標準計量法
  abbreviations: [CESMM]
  definition: The Institution of Civil Engineers' rules for preparing civil engineering bills. Hong Kong government civil works use the Government's own method of measurement.
  definitionZh: 英國土木工程師學會為編製土木工程工程量清單而訂的規則；香港政府土木工程則採用政府自訂的計量法。
  related: [standard-method-of-measurement, method-related-charge]
- en: bills of quantities
  zh: 工程量清單
  abbreviations: [BQ, BOQ, BoQ]
  synonyms: [bill of quantities]
  zhSynonyms: [工料清單, 建築工料清單, 工程數量清單]
  site: [BQ單]
  definition: An itemised list of the work with descriptions and quantities, priced by tenderers and later used to value payments and variations.
  definitionZh: 逐項列出工程描述及數量的文件，由投標者填上單價，其後用以評估付款及工程變更。
  related: [taking-off, preliminaries, schedule-of-rates, unit-rate]
- en: bills of approximate quantities
  zh: 近似工程量清單
  synonyms: [approximate bills of quantities]
  zhSynonyms: [暫定工程量清單]
  definition: Bills prepared before the design is complete, with all quantities to be measured again as built.
  definitionZh: 在設計完成前編製的工程量清單，所有數量均須按實際完成的工程重新計量。
  related: [bills-of-quantities, remeasurement, provisional-quantity]
- en: taking off
  zh: 計算工程量
  abbreviations: [QTO]
  synonyms: [take-off, quantity take-off]
  site: [度圖]
  mainland: [算量]
  definition: Reading dimensions from drawings or a model and recording them in order to obtain quantities.
  definitionZh: 從圖則或模型讀取尺寸並有系統地記錄，以得出工程數量。
  related: [measurement, dimension-sheet, bills-of-quantities]
- en: dimension sheet
  zh: 尺寸計算表
  synonyms: [dimension paper, dim sheet]
  mainland: [工程量计算书]
  definition: A ruled sheet with columns for multipliers, dimensions, products and descriptions, used in taking off.
  definitionZh: 計算工程量所用的表格，分欄記錄倍數、尺寸、乘積及項目描述。
  related: [taking-off, quantity]
- en: quantity
  zh: 工程量
  abbreviations: [qty]
  zhSynonyms: [數量, 工程數量]
  definition: The measured amount of an item of work, stated in its unit.
  definitionZh: 某工程項目按其單位量得的數量。
  related: [unit-of-measurement, unit-rate, taking-off]
- en: unit of measurement
  zh: 計量單位
  abbreviations: [UOM]
  zhSynonyms: [量度單位]
  definition: The unit in which an item is measured and priced, such as metre, square metre, kilogram, number or item.
  definitionZh: 工程項目用以量度及定價的單位，例如米、平方米、公斤、個或項。
  related: [quantity, linear-metre, square-metre]
- en: item description
  zh: 項目描述
  zhSynonyms: [項目說明]
  mainland: [项目特征描述]
  definition: The wording of a bill item that identifies the material, size, position and workmanship to be priced.
  definitionZh: 工程量清單內說明須報價項目的物料、尺寸、位置及工藝的文字。
  related: [item-coverage, bills-of-quantities]
- en: item coverage
  zh: 項目涵蓋範圍
  synonyms: [coverage rules]
  definition: The work and costs that a bill item's rate is deemed to include although its description does not list them.
  definitionZh: 即使項目描述沒有列明，仍視作已包括在該項目單價內的工作及費用。
  related: [item-description, preambles, standard-method-of-measurement]
- en: preambles
  zh: 清單前言
  synonyms: [preamble, general preambles, particular preambles]
  mainland: [清单编制说明]
  definition: Notes ahead of the measured items that explain the measurement rules, departures from them and what the rates include.
  definitionZh: 載於計量項目之前的說明，解釋計量規則、與規則不同之處及單價包括的內容。
  related: [bills-of-quantities, item-coverage]
- en: preliminaries
  zh: 開辦費
  synonyms: [prelims, prelim, preliminary items]
  zhSynonyms: [初步項目, 開辦項目, 一般項目]
  mainland: [措施项目费, 措施费]
  definition: Project-wide items not tied to one trade, such as site staff, offices, insurance and temporary services.
  definitionZh: 不屬個別工種而涉及整項工程的費用項目，例如工地人員、辦公室、保險及臨時水電。
  related: [site-overheads, time-related-charge, fixed-charge]
- en: measured work
  zh: 計量工程
  synonyms: [measured works]
  mainland: [分部分项工程]
  definition: The part of the bills that is quantified and priced at unit rates, as distinct from preliminaries and provisional sums.
  definitionZh: 工程量清單內列有數量並按單價計價的部分，有別於開辦費及暫定金額。
  related: [bills-of-quantities, preliminaries, provisional-sum]
- en: net measurement
  zh: 淨量計算
  synonyms: [measured net, net quantity]
  zhSynonyms: [淨數量]
  mainland: [净量]
  definition: Measuring work as fixed in position, leaving waste, laps and bulking to be allowed for in the rate.
  definitionZh: 按工程完成後的實際尺寸計量，損耗、搭接及鬆脹則計入單價。
  related: [wastage, deduction, measurement]
- en: deduction
  zh: 扣減
  abbreviations: [ddt]
  zhSynonyms: [扣除]
  site: [扣數]
  definition: A quantity taken away for an opening or void, or a sum taken away from a payment.
  definitionZh: 因孔洞或空位而減去的數量，或從付款中減去的款額。
  related: [net-measurement, set-off, contra-charge]
- en: extra over
  zh: 額外加價項目
  abbreviations: [EO, E.O.]
  synonyms: [extra-over item]
  definition: An item priced only for its additional cost above work already measured, such as rock within general excavation.
  definitionZh: 只就超出已計量工程的額外成本報價的項目，例如一般挖掘中的挖石。
  related: [item-description, unit-rate]
- en: provisional quantity
  zh: 暫定數量
  synonyms: [provisional item]
  zhSynonyms: [暫定工程量, 暫定項目]
  definition: An estimated quantity for work of uncertain extent, replaced by the actual quantity once the work is done.
  definitionZh: 為範圍未能確定的工程而估計的數量，完工後以實際數量取代。
  related: [firm-quantity, remeasurement, provisional-sum]
- en: firm quantity
  zh: 確定數量
  zhSynonyms: [固定工程量]
  definition: A quantity measured from a finished design and not measured again unless there is a variation or an error.
  definitionZh: 按已完成的設計量得的數量，除非有工程變更或錯誤，否則不再重新計量。
  related: [provisional-quantity, lump-sum-contract]
- en: remeasurement
  zh: 重新計量
  synonyms: [re-measure, admeasurement]
  zhSynonyms: [重新量度, 按量計價]
  site: [實量實度, 實度實計]
  mainland: [据实结算]
  definition: Measuring the work actually done and paying for it at the contract rates in place of the tendered quantities.
  definitionZh: 量度實際完成的工程並按合約單價付款，以取代投標時的數量。
  related: [remeasurement-contract, provisional-quantity, joint-measurement]
- en: joint measurement
  zh: 聯合量度
  synonyms: [joint site measurement]
  zhSynonyms: [共同量度]
  mainland: [现场收方]
  definition: Site measurement made and signed by both parties, especially of work about to be covered up.
  definitionZh: 由雙方一同在工地進行並簽署確認的量度，尤其用於即將遮蓋的工程。
  related: [remeasurement, contemporary-records]
- en: bulk check
  zh: 總量覆核
  synonyms: [bulk checking]
  definition: A quick independent calculation of major totals to detect large errors in the bills.
  definitionZh: 獨立而快速地計算主要項目的總量，以找出工程量清單內的重大錯誤。
  related: [taking-off, bills-of-quantities]
- en: query list
  zh: 疑問清單
  synonyms: [query sheet]
  definition: A list of missing or conflicting design information that the measurer sends to the designer for answers.
  definitionZh: 計量人員就設計資料的遺漏或矛盾向設計人員提出的問題清單。
  related: [taking-off, discrepancy]
- en: centre line method
  zh: 中線法
  synonyms: [mean girth method]
  mainland: [中心线法]
  definition: Measuring walls or trenches by the length of their centre line so that corners are counted once.
  definitionZh: 以中線長度計算牆身或坑槽數量的方法，使轉角不會重複計算。
  related: [girth, taking-off]
- en: girth
  zh: 周長
  zhSynonyms: [圍長, 展開寬度]
  definition: The distance around a perimeter, or the developed width across a profile such as a duct or moulding.
  definitionZh: 沿周邊量得的長度，或風喉、飾線等截面展開後的寬度。
  related: [centre-line-method, measurement]
- en: linear metre
  zh: 延米
  abbreviations: [lm]
  synonyms: [metre run, running metre]
  zhSynonyms: [直線米]
  mainland: [延长米]
  definition: A unit for items measured by length only, such as kerbs, pipes and skirtings.
  definitionZh: 只按長度計量的項目所用的單位，例如路緣、喉管及牆腳線。
  related: [unit-of-measurement, square-metre]
- en: square metre
  zh: 平方米
  abbreviations: [m2, sq m, sqm]
  zhSynonyms: [平方公尺]
  mainland: [平米]
  definition: The metric unit of area used for formwork, finishes and floor area, equal to about 10.764 square feet.
  definitionZh: 用於模板、飾面及樓面面積的公制面積單位，約等於10.764平方呎。
  related: [square-foot, cubic-metre]
- en: cubic metre
  zh: 立方米
  abbreviations: [m3, cu m]
  zhSynonyms: [立方公尺]
  site: [方, 立方]
  definition: The metric unit of volume used for concrete, excavation and filling.
  definitionZh: 用於混凝土、挖掘及填土的公制體積單位。
  related: [square-metre, unit-of-measurement]
- en: square foot
  zh: 平方呎
  abbreviations: [sq ft, ft2]
  synonyms: [square feet]
  zhSynonyms: [方呎, 平方尺, 平方英尺]
  site: [呎]
  definition: The imperial unit of area, about 0.093 square metre, still usual in property prices and fitting-out quotations.
  definitionZh: 英制面積單位，約等於0.093平方米，仍常用於樓價及裝修報價。
  related: [square-metre, saleable-area]
- en: tonne
  zh: 公噸
  synonyms: [metric ton]
  zhSynonyms: [噸]
  definition: A mass of 1,000 kilograms, the usual unit for buying reinforcement, structural steel and aggregate.
  definitionZh: 相等於1,000公斤的質量單位，常用於鋼筋、結構鋼及碎石的買賣。
  related: [unit-of-measurement, material-cost]
- en: construction floor area
  zh: 建築樓面面積
  abbreviations: [CFA]
  definition: The total covered floor area actually built, including parts exempt from gross floor area, used to compare construction costs.
  definitionZh: 實際建造的有蓋樓面總面積，包括獲豁免計入總樓面面積的部分，用以比較建築成本。
  related: [unit-cost, gross-floor-area]
- en: schedule of rates
  zh: 單價表
  abbreviations: [SOR, SoR]
  zhSynonyms: [工料定價表, 工程單價表, 價目表, 工料價目表]
  definition: A list of work items and unit prices used to value works orders or variations.
  definitionZh: 列出工程項目及單價的文件，用以評估施工通知或工程變更的價值。
  related: [unit-rate, term-contract, schedule-of-quantities-and-rates]
- en: schedule of quantities and rates
  zh: 數量及單價表
  zhSynonyms: [工程數量及單價表]
  definition: The contractor's own breakdown of a lump sum tender. Its rates value variations, but its quantities are at the contractor's risk.
  definitionZh: 承建商自行編製的總價標書細目；單價用以評估工程變更，數量的風險則由承建商承擔。
  related: [schedule-of-rates, lump-sum-contract]
- en: activity schedule
  zh: 工序表
  synonyms: [priced activity schedule]
  zhSynonyms: [工程項目表]
  definition: A list of activities, each priced as a lump sum, used under NEC Options A and C.
  definitionZh: 新工程合約選項A及C採用的清單，每項工序均以一筆總價定價。
  related: [main-option, new-engineering-contract, lump-sum]
- en: provisional sum
  zh: 暫定金額
  abbreviations: [PS]
  zhSynonyms: [暫定款項, 暫列款項]
  mainland: [暂列金额]
  definition: An allowance in the contract for work that cannot be defined at tender, spent only on instruction.
  definitionZh: 合約內為招標時未能確定的工程預留的款項，只可按指示動用。
  related: [prime-cost-sum, contingency, provisional-quantity]
- en: prime cost sum
  zh: 指定成本金額
  abbreviations: [PC sum, P.C. sum]
  zhSynonyms: [主要成本金額]
  mainland: [专业工程暂估价]
  definition: An allowance for work or goods from a nominated subcontractor or supplier, later replaced by the actual amount.
  definitionZh: 為指定分包商的工程或指定供應商的貨品預留的款項，其後以實際款額取代。
  related: [nominated-subcontractor, profit-and-attendance, prime-cost-rate]
- en: prime cost rate
  zh: 暫定物料單價
  abbreviations: [PC rate]
  mainland: [材料暂估单价]
  definition: An assumed supply price for a material not yet chosen, such as tiles, adjusted when the real price is known.
  definitionZh: 為瓷磚等尚未選定的物料假設的供應單價，待得知實際價格後調整。
  related: [prime-cost-sum, supply-only]
- en: contingency
  zh: 應急費用
  synonyms: [contingencies, contingency sum]
  zhSynonyms: [應急款項, 備用金, 應急費, 應急備用金]
  mainland: [预备费, 不可预见费]
  definition: Money reserved in an estimate or contract for unforeseen work and risks.
  definitionZh: 在估算或合約內為不可預見的工程及風險預留的款項。
  related: [provisional-sum, estimating-using-risk-analysis, budget]
- en: profit and attendance
  zh: 利潤及照管費
  abbreviations: [P&A]
  mainland: [总承包服务费, 总包配合费]
  definition: The main contractor's addition to a prime cost sum for managing and serving a nominated subcontractor.
  definitionZh: 總承建商因管理及配合指定分包商而在指定成本金額上加收的費用。
  related: [attendance, prime-cost-sum, nominated-subcontractor]
- en: attendance
  zh: 照管服務
  synonyms: [general attendance, special attendance]
  mainland: [总包配合]
  definition: Facilities that a main contractor provides to other contractors, such as hoisting, storage, scaffolding, water and power.
  definitionZh: 總承建商向其他承建商提供的設施及協助，例如吊運、貯物、棚架及水電。
  related: [profit-and-attendance, direct-contractor]
- en: daywork
  zh: 計日工
  synonyms: [dayworks, daywork rate]
  zhSynonyms: [日工, 按日計工]
  site: [點工]
  definition: Work paid by the recorded labour and plant time and materials used, where it cannot properly be measured.
  definitionZh: 因無法妥為計量，而按所記錄的工時、機械時間及用料付款的工作。
  related: [daywork-sheet, valuation-of-variations]
- en: daywork sheet
  zh: 計日工記錄表
  synonyms: [daywork record, daywork voucher]
  site: [點工單, 點工紙]
  mainland: [计日工签证单]
  definition: A daily record of resources used on daywork, signed by the supervising staff.
  definitionZh: 每日記錄計日工所用資源，並由監督人員簽署的表格。
  related: [daywork, contemporary-records]
- en: general summary
  zh: 總匯表
  synonyms: [grand summary]
  mainland: [投标报价汇总表]
  definition: The page that adds up the totals of all the bills to give the tender sum.
  definitionZh: 把各份清單的總額相加以得出投標價的一頁。
  related: [bills-of-quantities, tender-sum, adjustment-item]
- en: adjustment item
  zh: 調整項目
  definition: A lump sum added to or taken from the summary so that a tenderer can change its price without repricing the items.
  definitionZh: 在總匯表加上或減去的一筆款額，讓投標者毋須逐項改價即可調整投標價。
  related: [general-summary, tender-sum]
- en: lump sum
  zh: 總價
  abbreviations: [LS]
  zhSynonyms: [整筆款項, 一筆過款項]
  site: [一口價]
  mainland: [包干价]
  definition: One price for a defined piece of work, whatever quantities it turns out to need.
  definitionZh: 就指明工作所定的單一價錢，不論實際所需數量多少。
  related: [lump-sum-contract, unit-rate]
- en: fixed charge
  zh: 固定費用
  synonyms: [fixed cost]
  definition: A preliminary cost that arises once and does not vary with time, such as setting up the site office.
  definitionZh: 只產生一次而不隨時間改變的開辦費，例如設立工地辦公室的費用。
  related: [time-related-charge, preliminaries]
- en: time-related charge
  zh: 與時間相關費用
  synonyms: [time-related cost, time-related preliminaries]
  definition: A cost that grows with the length of the job, such as staff salaries and crane hire.
  definitionZh: 隨工期延長而增加的費用，例如人員薪金及起重機租金。
  related: [fixed-charge, prolongation-cost, preliminaries]
- en: method-related charge
  zh: 與施工方法相關費用
  definition: A sum entered by a tenderer for costs of its chosen method that are not proportional to the permanent quantities.
  definitionZh: 投標者就所選施工方法填報、與永久工程數量不成正比的費用。
  related: [fixed-charge, time-related-charge]
- en: supply and install
  zh: 供應及安裝
  synonyms: [supply and fix, labour and materials]
  site: [連工包料, 包工包料]
  definition: A pricing basis on which one firm provides both the materials and the labour to fix them.
  definitionZh: 由同一公司提供物料及安裝人手的報價方式。
  related: [supply-only, labour-only]
- en: supply only
  zh: 只供應物料
  synonyms: [supply and delivery]
  site: [淨料]
  mainland: [仅供货]
  definition: A pricing basis that covers providing and delivering goods but not fixing them.
  definitionZh: 只包括供應及運送貨品而不包括安裝的報價方式。
  related: [supply-and-install, labour-only, supplier]
- en: labour only
  zh: 包工不包料
  synonyms: [fix only, labour-only subcontract]
  site: [淨工]
  mainland: [包清工, 劳务分包]
  definition: A pricing basis on which a subcontractor provides workers and the hiring party provides the materials.
  definitionZh: 分包商只提供人手，物料由發判一方供應的報價方式。
  related: [supply-and-install, subcontractor]
- en: estimate
  zh: 估算
  synonyms: [cost estimate, estimating]
  zhSynonyms: [造價估算, 成本估算, 工程估價]
  mainland: [投资估算]
  definition: A forecast of what work will cost, based on the design information and prices available at the time.
  definitionZh: 根據當時的設計資料及價格，對工程費用作出的預測。
  related: [cost-plan, pre-tender-estimate, estimator]
- en: estimator
  zh: 估價員
  zhSynonyms: [估算員]
  definition: The member of a contractor's staff who obtains quotations and builds up the prices for a tender.
  definitionZh: 承建商內負責索取報價及計算投標價的人員。
  related: [estimate, rate-build-up, tender]
- en: rough indication of cost
  zh: 粗略造價估算
  synonyms: [rough order of cost, order of cost estimate, ballpark estimate]
  mainland: [匡算]
  definition: The earliest estimate for a project, usually floor area multiplied by a unit cost from similar projects.
  definitionZh: 項目最早期的估算，通常以樓面面積乘以同類項目的單位造價得出。
  related: [estimate, unit-cost]
- en: cost plan
  zh: 成本計劃
  synonyms: [cost planning, elemental cost plan]
  zhSynonyms: [造價計劃]
  mainland: [设计概算]
  definition: A division of the budget among building elements, against which the developing design is checked.
  definitionZh: 把預算分配至建築物各部分的文件，用以在設計過程中核對造價。
  related: [budget, elemental-cost-analysis, cost-control]
- en: elemental cost analysis
  zh: 分部成本分析
  synonyms: [cost analysis]
  definition: A breakdown of a project's price by element, such as substructure, frame and services, for use in later estimates.
  definitionZh: 按下部結構、框架及屋宇裝備等部分分析項目造價，供日後估算參考。
  related: [cost-plan, unit-cost]
- en: approximate quantities
  zh: 近似工程量
  synonyms: [approximate quantities estimate]
  definition: Roughly measured composite items priced to give an estimate before full bills exist.
  definitionZh: 在未有完整工程量清單前，為估算而粗略量度並定價的綜合項目數量。
  related: [estimate, cost-plan]
- en: pre-tender estimate
  zh: 招標前估算
  abbreviations: [PTE]
  mainland: [标底]
  definition: The employer's final forecast of the tender price, used as a benchmark for the tenders received.
  definitionZh: 僱主在收標前對投標價作出的最後預測，用作比較標書的基準。
  related: [estimate, tender-assessment]
- en: budget
  zh: 預算
  synonyms: [project budget]
  zhSynonyms: [工程預算, 財政預算]
  definition: The amount that a client or contractor has approved for spending on a project or part of it.
  definitionZh: 業主或承建商批准用於某項目或其部分的款額。
  related: [cost-plan, cost-overrun, cost-control]
- en: approved project estimate
  zh: 核准工程預算
  abbreviations: [APE]
  zhSynonyms: [核准預算費, 核准工程預算費]
  definition: The spending limit approved for a public works project, which cannot be exceeded without further approval.
  definitionZh: 工務工程項目獲批的開支上限，未經再次批准不得超出。
  related: [funding-approval, money-of-the-day-prices, public-works-programme]
- en: money-of-the-day prices
  zh: 付款當日價格
  abbreviations: [MOD]
  synonyms: [MOD prices]
  definition: Costs stated at the price levels expected when the money will be spent, so including forecast inflation.
  definitionZh: 按預計付款時的價格水平表示的費用，已計入預測通脹。
  related: [constant-prices, approved-project-estimate]
- en: constant prices
  zh: 固定價格
  zhSynonyms: [不變價格]
  definition: Costs stated at the price level of one base date, leaving out later inflation.
  definitionZh: 按某一基準日期的價格水平表示、不計其後通脹的費用。
  related: [money-of-the-day-prices, cost-index]
- en: construction cost
  zh: 建築成本
  synonyms: [building cost]
  zhSynonyms: [造價, 建造成本, 建築費用, 工程費用]
  mainland: [工程造价, 建安成本]
  definition: The cost of building the works, normally excluding land, finance and professional fees.
  definitionZh: 建造工程所需的費用，一般不包括地價、融資成本及專業費用。
  related: [unit-cost, estimate, contract-sum]
- en: unit cost
  zh: 單位造價
  synonyms: [construction unit cost, cost per square metre]
  zhSynonyms: [單位成本, 建築費用單位價格]
  mainland: [单方造价]
  definition: Cost divided by floor area or by a functional unit such as a flat or hospital bed.
  definitionZh: 按樓面面積或住宅單位、病床等功能單位計算的平均造價。
  related: [construction-floor-area, construction-cost]
- en: unit rate
  zh: 單價
  synonyms: [rate, unit price]
  definition: The price for one unit of an item of work.
  definitionZh: 某工程項目每一計量單位的價錢。
  related: [rate-build-up, contract-rate, quantity]
- en: all-in rate
  zh: 綜合單價
  synonyms: [all-inclusive rate]
  site: [全包價]
  definition: A rate that includes every associated cost, such as a labour rate with insurance and benefits added.
  definitionZh: 已包括所有相關費用的單價，例如連保險及福利在內的人工單價。
  related: [unit-rate, rate-build-up]
- en: rate build-up
  zh: 單價分析
  synonyms: [rate breakdown, rate analysis, cost breakdown]
  mainland: [综合单价分析, 组价]
  definition: The calculation of a rate from labour, materials, plant, overheads and profit.
  definitionZh: 以人工、物料、機械、間接費用及利潤計算單價的過程。
  related: [unit-rate, labour-constant, star-rate]
- en: labour cost
  zh: 人工成本
  zhSynonyms: [勞工成本, 工資成本]
  site: [人工]
  mainland: [人工费]
  definition: The wages and related employment costs of the workers who carry out the work.
  definitionZh: 施工工人的工資及相關僱傭開支。
  related: [labour-constant, direct-cost, daily-wage]
- en: material cost
  zh: 物料成本
  zhSynonyms: [材料成本]
  site: [料錢]
  mainland: [材料费]
  definition: The cost of buying materials and bringing them to site, with an allowance for waste.
  definitionZh: 購買物料並運抵工地的費用，連同損耗在內。
  related: [wastage, direct-cost]
- en: plant cost
  zh: 機械成本
  synonyms: [equipment cost]
  mainland: [机械费, 机械台班费]
  definition: The cost of owning or hiring, fuelling and maintaining construction machinery.
  definitionZh: 擁有或租用建築機械，以及其燃料和保養的費用。
  related: [direct-cost, idling]
- en: direct cost
  zh: 直接成本
  zhSynonyms: [直接費用]
  mainland: [直接费]
  definition: Labour, material, plant and subcontract cost that can be traced to a particular item of work.
  definitionZh: 可歸入個別工程項目的人工、物料、機械及分包費用。
  related: [indirect-cost, labour-cost, material-cost]
- en: indirect cost
  zh: 間接成本
  mainland: [间接费]
  definition: Cost that supports the project as a whole and cannot be traced to one item of work.
  definitionZh: 支援整項工程而不能歸入個別項目的費用。
  related: [direct-cost, overheads]
- en: overheads
  zh: 間接費用
  synonyms: [overhead, on-cost]
  zhSynonyms: [經常開支, 營運開支]
  site: [皮費]
  definition: The running costs of a site or a business that are recovered across all its work.
  definitionZh: 須由全部工程分擔的工地或公司營運開支。
  related: [site-overheads, head-office-overheads, mark-up]
- en: site overheads
  zh: 工地管理費用
  synonyms: [site establishment cost]
  zhSynonyms: [地盤開支]
  mainland: [现场管理费]
  definition: The cost of running a site, including its staff, accommodation, security and utilities.
  definitionZh: 營運工地的開支，包括人員、辦公設施、保安及水電。
  related: [preliminaries, prolongation-cost]
- en: head office overheads
  zh: 總部管理費用
  synonyms: [home office overheads]
  zhSynonyms: [總公司開支]
  mainland: [企业管理费]
  definition: A company's central costs, such as directors, accounts staff and office rent, to which each contract contributes.
  definitionZh: 由各份合約分擔的公司中央開支，例如董事及會計人員薪酬和寫字樓租金。
  related: [overheads, hudson-formula]
- en: profit
  zh: 利潤
  synonyms: [profit margin, margin]
  zhSynonyms: [盈利]
  definition: What remains of the contract income after all costs are met.
  definitionZh: 合約收入扣除所有成本後的餘額。
  related: [mark-up, cost-value-reconciliation]
- en: mark-up
  zh: 加成
  abbreviations: [OH&P, OHP]
  synonyms: [overheads and profit]
  zhSynonyms: [管理費及利潤]
  definition: A percentage added to net cost to cover overheads, risk and profit.
  definitionZh: 在淨成本上加收以應付間接費用、風險及利潤的百分率。
  related: [profit, overheads, fee-percentage]
- en: wastage
  zh: 損耗
  synonyms: [waste allowance, wastage rate]
  zhSynonyms: [損耗率, 耗損]
  definition: Material bought but lost through cutting, breakage or spillage, allowed for as a percentage in the rate.
  definitionZh: 因切割、破損或溢漏而耗掉的物料，一般按百分率計入單價。
  related: [net-measurement, material-cost]
- en: labour constant
  zh: 人工定額
  synonyms: [labour output]
  mainland: [劳动定额]
  definition: The typical labour time needed for one unit of work, used to build up a rate.
  definitionZh: 完成一個單位工程量一般所需的工時，用以計算單價。
  related: [rate-build-up, labour-cost]
- en: market rate
  zh: 市場單價
  synonyms: [market price]
  zhSynonyms: [市價]
  site: [行價]
  definition: The price currently charged for similar work under competition.
  definitionZh: 同類工程目前在競爭情況下的價格。
  related: [star-rate, fair-valuation]
- en: tender price index
  zh: 投標價格指數
  abbreviations: [TPI, BWTPI]
  synonyms: [Building Works Tender Price Index]
  definition: An index of the movement in contractors' tender prices, used to bring past cost data up to date.
  definitionZh: 反映承建商投標價變動的指數，用以把過往造價資料調整至現時水平。
  related: [cost-index, estimate]
- en: cost index
  zh: 成本指數
  synonyms: [construction cost index, labour and material index]
  mainland: [造价指数]
  definition: An index of the movement in the prices of construction labour and materials.
  definitionZh: 反映建造業人工及物料價格變動的指數。
  related: [tender-price-index, price-fluctuation]
- en: life cycle costing
  zh: 生命周期成本計算
  abbreviations: [LCC]
  synonyms: [whole life cost, life cycle cost]
  zhSynonyms: [全生命周期成本, 生命週期成本]
  mainland: [全寿命周期成本]
  definition: Comparing options by the present value of their construction, operation, maintenance and disposal costs.
  definitionZh: 以建造、營運、保養及處置費用的現值比較不同方案的方法。
  related: [value-engineering, discounted-cash-flow]
- en: value engineering
  zh: 價值工程
  abbreviations: [VE]
  definition: A structured review of a design to deliver the required function at lower cost.
  definitionZh: 有系統地檢討設計，務求以較低成本達到所需功能。
  related: [value-management, cost-saving]
- en: value management
  zh: 價值管理
  abbreviations: [VM]
  definition: A workshop-based process in which stakeholders agree a project's objectives and choose the options that best serve them.
  definitionZh: 持份者透過工作坊議定項目目標，並選出最能達標方案的過程。
  related: [value-engineering, life-cycle-costing]
- en: cost control
  zh: 成本控制
  synonyms: [cost management]
  zhSynonyms: [成本管理]
  mainland: [造价控制]
  definition: Tracking commitments and forecasts against the budget and acting on the differences.
  definitionZh: 對照預算監察已承擔及預計的開支，並就差異採取行動。
  related: [budget, financial-report, cost-plan]
- en: cost overrun
  zh: 超支
  synonyms: [over budget, budget overrun]
  site: [爆budget]
  mainland: [超概算]
  definition: The amount by which actual or forecast cost exceeds the budget.
  definitionZh: 實際或預計費用超出預算的款額。
  related: [budget, cost-control]
- en: cost saving
  zh: 節省成本
  definition: A reduction in cost from a change of design, material or method, which some contracts share between the parties.
  definitionZh: 因更改設計、物料或施工方法而減少的費用；部分合約訂明由雙方分享。
  related: [value-engineering, omission]
- en: cash flow forecast
  zh: 現金流量預測
  synonyms: [cash flow, cashflow]
  zhSynonyms: [現金流]
  definition: A period-by-period prediction of the money that a project will pay out and receive.
  definitionZh: 按期預測項目的支出及收入。
  related: [s-curve, working-capital, interim-payment]
- en: S-curve
  zh: S曲線
  zhSynonyms: [S形曲線]
  definition: A graph of cumulative cost or progress against time, which is slow at the start and end and steep in between.
  definitionZh: 顯示累計開支或進度與時間關係的曲線，首尾平緩而中段陡斜。
  related: [cash-flow-forecast, earned-value-management]
- en: financial report
  zh: 財務報告
  synonyms: [cost report, financial statement]
  zhSynonyms: [成本報告]
  definition: The quantity surveyor's regular statement of the expected final cost, including variations and claims.
  definitionZh: 工料測量師定期編製的報告，列出計及工程變更和申索後的預計最終造價。
  related: [cost-control, final-contract-sum]
- en: cost value reconciliation
  zh: 成本與產值對帳
  abbreviations: [CVR]
  definition: A contractor's periodic comparison of cost incurred with value earned to show a contract's profit or loss.
  definitionZh: 承建商定期比較已產生的成本與已完成工程的價值，以得知合約盈虧。
  related: [profit, value-of-work-done]
- en: earned value management
  zh: 掙值管理
  abbreviations: [EVM]
  synonyms: [earned value]
  mainland: [赢得值法]
  definition: Measuring performance by comparing the budgeted value of completed work with planned value and actual cost.
  definitionZh: 把已完成工作的預算價值與計劃價值及實際成本比較，以衡量表現的方法。
  related: [s-curve, cost-control]
- en: professional fee
  zh: 專業費用
  synonyms: [consultancy fee, consultant's fee]
  zhSynonyms: [顧問費]
  mainland: [咨询费]
  definition: The payment for a consultant's services, set as a lump sum, a percentage of cost or a time charge.
  definitionZh: 就顧問服務支付的費用，可按總價、造價百分率或工時計算。
  related: [consultancy-agreement, construction-cost]
- en: estimating using risk analysis
  zh: 風險分析估算法
  abbreviations: [ERA]
  definition: A public works method that derives the contingency by identifying and pricing individual risks.
  definitionZh: 工務工程採用的估算方法，透過逐一識別風險並計算其費用來釐定應急費用。
  related: [contingency, risk-register]
- en: Public Works Programme
  zh: 工務計劃
  abbreviations: [PWP]
  definition: The Government's list of capital works projects, graded by category according to readiness. Category A projects have approved funding.
  definitionZh: 政府的基本工程項目清單，按籌備進度分級；甲級工程項目已獲批撥款。
  related: [public-works, funding-approval, capital-works-reserve-fund]
- en: Capital Works Reserve Fund
  zh: 基本工程儲備基金
  abbreviations: [CWRF]
  definition: The government fund that receives land premium income and pays for public works and land acquisition.
  definitionZh: 接收地價收入，並用以支付工務工程及徵地費用的政府基金。
  related: [public-works-programme, land-premium]
- en: funding approval
  zh: 撥款批准
  zhSynonyms: [批准撥款]
  definition: Authority to spend on a project. For major public works it is given by the Legislative Council's Finance Committee.
  definitionZh: 動用款項進行項目的批准；大型工務工程由立法會財務委員會批出。
  related: [approved-project-estimate, public-works-programme]
- en: technical feasibility statement
  zh: 技術可行性說明書
  abbreviations: [TFS]
  definition: An early report by a works department on whether a proposed public works project can be built, with its likely cost and programme.
  definitionZh: 工務部門在早期擬備的報告，說明擬議工程是否可行，以及其大概費用和時間表。
  related: [public-works-programme, rough-indication-of-cost]
- en: procurement
  zh: 採購
  synonyms: [procurement method, procurement strategy, purchasing]
  definition: The process of choosing a contract arrangement and obtaining works, goods or services.
  definitionZh: 選定合約安排並取得工程、貨品或服務的過程。
  related: [tendering, design-and-build, purchase-order]
- en: tender
  zh: 標書
  synonyms: [bid, tender submission]
  zhSynonyms: [投標, 投標書]
  site: [落標, 入標]
  mainland: [投标文件]
  definition: A formal priced offer to carry out work on the terms in the tender documents.
  definitionZh: 按招標文件的條款承辦工程的正式報價要約。
  related: [tenderer, form-of-tender, tender-sum]
- en: tenderer
  zh: 投標者
  synonyms: [bidder]
  zhSynonyms: [投標商, 投標人]
  definition: A firm that submits, or is invited to submit, a tender.
  definitionZh: 提交或獲邀提交標書的公司。
  related: [tender, prequalification]
- en: tendering
  zh: 招標
  synonyms: [bidding, tender exercise, competitive tendering]
  zhSynonyms: [招投標]
  site: [出標]
  mainland: [招投标]
  definition: Inviting competing offers for a contract and choosing among them.
  definitionZh: 邀請多方競投合約並從中挑選的程序。
  related: [open-tendering, selective-tendering, tender-documents]
- en: open tendering
  zh: 公開招標
  synonyms: [open tender, public tender]
  definition: Tendering that is advertised publicly so that any interested firm may bid.
  definitionZh: 公開刊登公告，讓任何有意的公司投標的招標方式。
  related: [selective-tendering, tender-notice]
- en: selective tendering
  zh: 選擇性招標
  synonyms: [selective tender]
  mainland: [邀请招标]
  definition: Tendering confined to firms on an approved list or a shortlist.
  definitionZh: 只限認可名冊或入圍名單上的公司參與的招標方式。
  related: [open-tendering, prequalification, list-of-approved-contractors-for-public-works]
- en: single tendering
  zh: 單一招標
  synonyms: [single tender, single-source procurement]
  mainland: [单一来源采购]
  definition: Inviting only one firm to tender, for reasons such as urgency or proprietary rights.
  definitionZh: 因情況緊急或涉及專有權利等理由，只邀請一間公司投標。
  related: [negotiated-tender, open-tendering]
- en: negotiated tender
  zh: 議標
  synonyms: [negotiated contract, tender negotiation]
  zhSynonyms: [議價]
  definition: A price reached by direct negotiation with a chosen contractor.
  definitionZh: 與選定的承建商直接商議而得出的投標價。
  related: [single-tendering, two-stage-tendering]
- en: two-stage tendering
  zh: 兩階段招標
  synonyms: [two-stage tender]
  definition: Selecting a contractor early on limited information and fixing the full price once the design has developed.
  definitionZh: 先憑有限資料選出承建商，待設計深化後才議定全部價格的招標方式。
  related: [early-contractor-involvement, negotiated-tender]
- en: two-envelope system
  zh: 雙信封制
  synonyms: [two-envelope tendering]
  zhSynonyms: [雙信封制度, 雙信封招標, 雙封套制度]
  definition: Submitting technical and price proposals separately so that quality is marked before prices are seen.
  definitionZh: 技術建議與價格建議分開提交，先評技術、後看價格的制度。
  related: [technical-proposal, marking-scheme]
- en: prequalification
  zh: 投標資格預審
  abbreviations: [PQ]
  synonyms: [prequal]
  zhSynonyms: [資格預審, 預審]
  definition: Screening firms for experience, resources and finances before inviting them to tender.
  definitionZh: 在邀請投標前，先審核公司的經驗、資源及財政狀況。
  related: [expression-of-interest, selective-tendering]
- en: expression of interest
  zh: 意向表達書
  abbreviations: [EOI]
  zhSynonyms: [參與意向書, 意向書]
  definition: A firm's non-binding statement that it wishes to be considered for a contract.
  definitionZh: 公司表示有意競投某合約而不具約束力的文件。
  related: [prequalification, request-for-proposal]
- en: invitation to tender
  zh: 招標邀請
  abbreviations: [ITT]
  synonyms: [tender invitation]
  zhSynonyms: [招標邀請書]
  mainland: [投标邀请书]
  definition: The letter asking a firm to submit a tender by a stated time.
  definitionZh: 邀請公司在指定時間前提交標書的函件。
  related: [tender-notice, tender-documents]
- en: request for proposal
  zh: 徵求建議書
  abbreviations: [RFP]
  zhSynonyms: [建議邀請書]
  definition: An invitation to submit both a solution and a price for stated requirements.
  definitionZh: 邀請各方就既定要求同時提交方案及價格的文件。
  related: [expression-of-interest, technical-proposal]
- en: tender notice
  zh: 招標公告
  zhSynonyms: [招標通告]
  definition: A public announcement of a contract open for tender, with its closing time and where to obtain the documents.
  definitionZh: 公布合約招標、截標時間及索取文件方法的公告。
  related: [open-tendering, tender-closing-date]
- en: tender documents
  zh: 招標文件
  synonyms: [tender document, bidding documents]
  definition: The conditions, specification, drawings and pricing documents issued for tenderers to price.
  definitionZh: 發給投標者據以報價的條款、規格、圖則及計價文件。
  related: [conditions-of-tender, form-of-tender, tender-addendum]
- en: conditions of tender
  zh: 投標條款
  abbreviations: [GCT, SCT]
  synonyms: [General Conditions of Tender, Special Conditions of Tender]
  zhSynonyms: [招標條款, 一般投標條款, 特別投標條款]
  definition: The rules on how tenders must be prepared and submitted and how they will be treated.
  definitionZh: 規定標書應如何擬備、提交及處理的條款。
  related: [notes-to-tenderers, conforming-tender]
- en: notes to tenderers
  zh: 投標者須知
  abbreviations: [NTT]
  synonyms: [instructions to tenderers]
  zhSynonyms: [投標須知]
  mainland: [投标人须知]
  definition: Guidance issued with the tender documents on procedure and assessment, not normally part of the contract.
  definitionZh: 隨招標文件發出、說明程序及評審方法的指引，一般不構成合約的一部分。
  related: [conditions-of-tender, tender-documents]
- en: form of tender
  zh: 投標表格
  abbreviations: [FOT]
  synonyms: [tender form]
  mainland: [投标函]
  definition: The signed document in which a tenderer states its price and offers to enter into the contract.
  definitionZh: 投標者簽署以列明投標價並提出訂立合約的文件。
  related: [tender-sum, letter-of-acceptance]
- en: tender addendum
  zh: 招標文件補遺
  synonyms: [addendum, tender addenda]
  zhSynonyms: [招標補充文件, 標書附錄]
  mainland: [补遗书]
  definition: An amendment to the tender documents issued to all tenderers before tenders close.
  definitionZh: 截標前向所有投標者發出的招標文件修訂。
  related: [tender-documents, tender-query]
- en: tender drawing
  zh: 招標圖則
  zhSynonyms: [招標圖]
  site: [標圖]
  definition: A drawing issued for pricing, which becomes the baseline for identifying later changes.
  definitionZh: 供報價用的圖則，日後用作辨別工程變更的基準。
  related: [contract-drawing, tender-documents]
- en: tender period
  zh: 投標期
  zhSynonyms: [招標期]
  definition: The time allowed between issue of the tender documents and the closing date.
  definitionZh: 由發出招標文件至截標為止的期間。
  related: [tender-closing-date, tender-query]
- en: tender closing date
  zh: 截標日期
  synonyms: [tender deadline, tender return date]
  zhSynonyms: [截標, 截標時間]
  mainland: [投标截止时间]
  definition: The date and time by which tenders must be received.
  definitionZh: 必須收到標書的最後日期及時間。
  related: [tender-box, tender-period]
- en: tender box
  zh: 投標箱
  zhSynonyms: [標箱]
  definition: The locked box in which sealed tenders are deposited until the closing time.
  definitionZh: 截標前供投入密封標書的上鎖箱。
  related: [tender-opening, e-tendering]
- en: tender opening
  zh: 開標
  synonyms: [bid opening]
  definition: The witnessed opening and recording of tenders after the closing time.
  definitionZh: 截標後在見證下開啟並記錄標書的程序。
  related: [tender-box, tender-assessment]
- en: tender validity period
  zh: 標書有效期
  synonyms: [tender validity]
  mainland: [投标有效期]
  definition: The period for which a tender stays open for acceptance.
  definitionZh: 標書維持可供接納的期間。
  related: [letter-of-acceptance, tender-bond]
- en: tender sum
  zh: 投標價
  synonyms: [tender price, bid price, tendered total of the Prices]
  zhSynonyms: [標價, 投標金額]
  mainland: [投标报价]
  definition: The total price offered in a tender.
  definitionZh: 標書所報的總價。
  related: [contract-sum, form-of-tender]
- en: tender query
  zh: 標書查詢
  synonyms: [tender clarification, post-tender query]
  zhSynonyms: [標書澄清]
  mainland: [答疑, 询标]
  definition: A written question from a tenderer about the documents, or from the employer about a tender received.
  definitionZh: 投標者就招標文件，或僱主就所收標書提出的書面問題。
  related: [tender-addendum, tender-interview]
- en: tender interview
  zh: 投標面試
  synonyms: [post-tender interview]
  site: [見標]
  mainland: [述标]
  definition: A meeting at which a shortlisted tenderer presents its team and approach and answers questions.
  definitionZh: 入圍投標者介紹其團隊及方案並回答問題的會議。
  related: [tender-assessment, tender-query]
- en: tender assessment
  zh: 評標
  synonyms: [tender evaluation, tender analysis]
  zhSynonyms: [標書評審, 標書分析]
  definition: Checking and comparing tenders for compliance, price and quality.
  definitionZh: 審核及比較各標書是否符合要求，以及其價格和質素。
  related: [tender-report, marking-scheme]
- en: tender report
  zh: 評標報告
  synonyms: [tender recommendation]
  zhSynonyms: [標書分析報告, 投標報告]
  definition: A report that analyses the tenders received and recommends which to accept.
  definitionZh: 分析所收標書並建議接納哪一份的報告。
  related: [tender-assessment, tender-board]
- en: tender board
  zh: 投標委員會
  synonyms: [tender committee]
  definition: A committee that considers tender reports and decides or advises on awards, such as the Government's Central Tender Board.
  definitionZh: 審議評標報告，並就批出合約作決定或提供意見的委員會，例如政府的中央投標委員會。
  related: [tender-report, contract-award]
- en: marking scheme
  zh: 評分制度
  zhSynonyms: [評分準則]
  mainland: [综合评估法]
  definition: A method of ranking tenders by weighted technical and price scores against published criteria.
  definitionZh: 按已公布的準則，以技術及價格的加權得分排列標書名次的方法。
  related: [formula-approach, two-envelope-system]
- en: formula approach
  zh: 公式計分法
  definition: A public works method of ranking tenders by a formula that combines price with the tenderer's past performance.
  definitionZh: 工務工程按公式綜合投標價及投標者過往表現，以排列標書名次的方法。
  related: [marking-scheme, contractors-performance-rating]
- en: technical proposal
  zh: 技術建議書
  synonyms: [technical submission]
  mainland: [技术标]
  definition: The part of a tender that describes methods, programme, staff and design, without prices.
  definitionZh: 標書內說明施工方法、進度計劃、人手及設計而不含價格的部分。
  related: [two-envelope-system, marking-scheme]
- en: conforming tender
  zh: 符合要求的標書
  synonyms: [compliant tender]
  mainland: [有效投标]
  definition: A tender that meets all the essential requirements of the tender documents.
  definitionZh: 符合招標文件所有必要規定的標書。
  related: [qualified-tender, alternative-tender]
- en: qualified tender
  zh: 附帶條件的標書
  synonyms: [tender qualification, conditional tender]
  definition: A tender that adds exclusions or conditions of its own, and so risks rejection.
  definitionZh: 自行加入除外事項或條件的標書，可能因而不獲考慮。
  related: [conforming-tender, tender-query]
- en: alternative tender
  zh: 替代標書
  synonyms: [alternative offer]
  mainland: [备选投标方案]
  definition: A tender based on a design or method different from the one specified.
  definitionZh: 以有別於指定設計或方法為基礎的標書。
  related: [conforming-tender, value-engineering]
- en: lowest tender
  zh: 最低標
  synonyms: [lowest bid]
  zhSynonyms: [最低標價, 價低者得]
  definition: The tender with the lowest price, which the employer is not usually bound to accept.
  definitionZh: 價格最低的標書；僱主通常沒有責任必須接納。
  related: [unreasonably-low-bid, tender-assessment]
- en: unreasonably low bid
  zh: 不合理低價標書
  synonyms: [abnormally low tender, suicidal bid]
  zhSynonyms: [低價搶標]
  mainland: [异常低价投标]
  definition: A tender priced so far below likely cost that the tenderer may be unable to perform.
  definitionZh: 價格遠低於合理成本，以致投標者可能無法履約的標書。
  related: [lowest-tender, pre-tender-estimate]
- en: front loading
  zh: 不平衡報價
  synonyms: [front-end loading, unbalanced bid]
  definition: Unbalanced pricing that sets rates for early work high and those for later work low in order to be paid sooner.
  definitionZh: 把早期工程的單價調高、後期工程的單價調低，藉以提早收款。
  related: [tender-assessment, cash-flow-forecast]
- en: arithmetical error
  zh: 計算錯誤
  synonyms: [arithmetic error]
  mainland: [算术性错误]
  definition: A mistake in multiplying or adding within a priced tender, corrected under the conditions of tender.
  definitionZh: 標書內乘算或加總的錯誤，須按投標條款更正。
  related: [tender-assessment, conditions-of-tender]
- en: contract award
  zh: 批出合約
  synonyms: [tender award, award of contract]
  zhSynonyms: [批標, 中標, 判標, 授標]
  mainland: [定标, 授标]
  definition: The acceptance of a tender, which forms the contract with the successful tenderer.
  definitionZh: 接納標書，從而與中標者訂立合約。
  related: [letter-of-acceptance, tender-report]
- en: retendering
  zh: 重新招標
  synonyms: [re-tender]
  definition: Cancelling a tender exercise and inviting tenders again, often with a revised scope.
  definitionZh: 取消招標後再次邀請投標，往往同時修訂工程範圍。
  related: [tendering, pre-tender-estimate]
- en: e-tendering
  zh: 電子投標
  synonyms: [electronic tendering]
  zhSynonyms: [電子招標]
  mainland: [电子招投标]
  definition: Issuing tender documents and receiving tenders through a secure online system.
  definitionZh: 透過安全的網上系統發出招標文件及接收標書。
  related: [tendering, tender-box]
- en: non-collusive tendering certificate
  zh: 不合謀投標確認書
  synonyms: [anti-collusion declaration]
  definition: A tenderer's signed confirmation that it prepared its tender independently of its competitors.
  definitionZh: 投標者簽署的文件，確認標書是獨立擬備，沒有與競爭對手串通。
  related: [bid-rigging, conditions-of-tender]
- en: Agreement on Government Procurement
  zh: 政府採購協定
  abbreviations: [GPA, WTO GPA]
  zhSynonyms: [世界貿易組織政府採購協定]
  definition: The World Trade Organization agreement that requires open and non-discriminatory tendering for covered public contracts.
  definitionZh: 世界貿易組織的協定，規定其涵蓋的公共合約須以公開及不歧視的方式招標。
  related: [open-tendering, procurement]
- en: List of Approved Contractors for Public Works
  zh: 認可公共工程承建商名冊
  synonyms: [approved contractor, Group A contractor, Group B contractor, Group C contractor]
  site: [政府牌, C牌]
  definition: The Development Bureau's list of firms eligible for public works, arranged by works category and in Groups A, B and C by contract value.
  definitionZh: 發展局備存的合資格承投工務工程公司名冊，按工程類別劃分，並按合約價值分為甲、乙、丙三組。
  related: [selective-tendering, public-works, suspension-from-tendering]
- en: List of Approved Suppliers of Materials and Specialist Contractors for Public Works
  zh: 認可公共工程物料供應商及專門承造商名冊
  synonyms: [Specialist List]
  zhSynonyms: [專門承造商名冊]
  definition: The Development Bureau's list of firms approved for specialist public works categories such as land piling and structural steelwork.
  definitionZh: 發展局備存的名冊，載列獲認可承辦土地打樁、結構鋼鐵工程等專門類別工務工程的公司。
  related: [list-of-approved-contractors-for-public-works, specialist-subcontractor]
- en: contractor's performance rating
  zh: 承建商表現評分
  synonyms: [contractor performance index]
  zhSynonyms: [承建商表現指數, 承建商表現評級]
  definition: A score derived from a contractor's recent performance reports and used in assessing its public works tenders.
  definitionZh: 根據承建商近期表現報告得出的分數，用於評審其工務工程標書。
  related: [formula-approach, adverse-report]
- en: suspension from tendering
  zh: 暫停投標資格
  synonyms: [voluntary suspension from tendering]
  site: [停標]
  definition: A sanction that bars a listed contractor from bidding for a period, for example after poor performance or a serious accident.
  definitionZh: 在一段期間內禁止名冊上的承建商投標的規管行動，例如因表現欠佳或發生嚴重意外。
  related: [adverse-report, list-of-approved-contractors-for-public-works]
- en: quotation
  zh: 報價
  synonyms: [quote]
  zhSynonyms: [報價單]
  definition: A stated price for specified goods or work, obtained less formally than a tender.
  definitionZh: 就指明貨品或工作開出的價錢，程序較投標簡單。
  related: [purchase-order, tender]
- en: purchase order
  zh: 採購訂單
  abbreviations: [PO]
  zhSynonyms: [訂購單, 採購單]
  site: [落單]
  definition: A buyer's written order stating the goods, quantity, price and delivery terms.
  definitionZh: 買方發出的書面訂單，列明貨品、數量、價錢及交貨條款。
  related: [quotation, delivery-note, invoice]
- en: supplier
  zh: 供應商
  synonyms: [material supplier]
  mainland: [供货商]
  definition: A firm that sells materials or goods for the works without installing them.
  definitionZh: 為工程供應物料或貨品而不負責安裝的公司。
  related: [nominated-supplier, purchase-order]
- en: delivery note
  zh: 送貨單
  abbreviations: [DN]
  synonyms: [delivery order, delivery ticket]
  definition: A document that comes with goods and is signed on site as evidence of what was received.
  definitionZh: 隨貨送達並在工地簽收，以證明所收貨品的單據。
  related: [invoice, materials-on-site]
- en: invoice
  zh: 發票
  zhSynonyms: [帳單, 賬單]
  definition: A seller's written request for payment for goods or services supplied.
  definitionZh: 賣方就已提供的貨品或服務要求付款的單據。
  related: [receipt, purchase-order]
- en: receipt
  zh: 收據
  site: [收條]
  definition: A written acknowledgement that money has been received.
  definitionZh: 確認已收到款項的書面憑證。
  related: [invoice, substantiation]
- en: discount
  zh: 折扣
  synonyms: [trade discount, cash discount]
  mainland: [下浮]
  definition: A reduction from a listed or tendered price, given for volume, prompt payment or after negotiation.
  definitionZh: 因大量採購、準時付款或經議價而給予的減價。
  related: [quotation, adjustment-item]
- en: deposit
  zh: 訂金
  synonyms: [down payment]
  zhSynonyms: [定金]
  site: [落訂]
  definition: Part of the price paid on ordering, before goods are made or work begins.
  definitionZh: 在貨品製造或工程展開前，於訂購時先付的部分價款。
  related: [advance-payment, purchase-order]
- en: letter of credit
  zh: 信用證
  abbreviations: [L/C, LC]
  zhSynonyms: [信用狀]
  definition: A bank's undertaking to pay a supplier on presentation of stated documents, common for imported materials.
  definitionZh: 銀行承諾在收到指定單據後向供應商付款的文件，常用於進口物料。
  related: [supplier, on-demand-bond]
- en: contract sum
  zh: 合約金額
  synonyms: [contract price, contract value]
  zhSynonyms: [合約總價, 合約價, 合約價值]
  mainland: [合同价, 签约合同价]
  definition: The price accepted for the works when the contract is made, before later adjustments.
  definitionZh: 訂立合約時接納的工程價格，未計其後的調整。
  related: [tender-sum, final-contract-sum]
- en: interim payment
  zh: 中期付款
  abbreviations: [IP]
  synonyms: [monthly payment]
  zhSynonyms: [中期糧款, 糧款, 工程款]
  site: [糧, 出糧]
  mainland: [期中支付]
  definition: A periodic payment, usually monthly, for work done so far, subject to correction in later certificates.
  definitionZh: 就至今已完成的工程定期支付的款項，通常每月一次，可在其後的證書中修正。
  related: [progress-payment, payment-application, payment-certificate]
- en: payment application
  zh: 付款申請
  synonyms: [interim payment application, interim statement, monthly statement, application for payment, pay application]
  zhSynonyms: [糧款申請]
  site: [糧單, 上糧, 入糧單]
  mainland: [进度款申请]
  definition: The contractor's statement of the amount it considers due for a period, with supporting details.
  definitionZh: 承建商列出其認為某期應得款額並附上證明資料的文件。
  related: [payment-claim, interim-valuation]
- en: interim valuation
  zh: 中期估值
  zhSynonyms: [中期估價]
  site: [計糧, 批糧]
  definition: The assessment of work done and materials delivered on which an interim certificate is based.
  definitionZh: 對已完成工程及已運抵物料的評估，作為簽發中期證書的依據。
  related: [payment-certificate, value-of-work-done, materials-on-site]
- en: payment certificate
  zh: 付款證書
  abbreviations: [IPC]
  synonyms: [interim certificate, interim payment certificate, payment cert]
  zhSynonyms: [中期付款證書, 付款證明書]
  site: [糧紙]
  mainland: [支付证书]
  definition: The certifier's statement of the sum that the employer must pay the contractor.
  definitionZh: 由核證人簽發、列明僱主須向承建商支付款額的文件。
  related: [interim-valuation, period-of-honouring-certificates, payment-response]
- en: value of work done
  zh: 已完成工程價值
  synonyms: [work done, gross valuation]
  mainland: [产值]
  definition: The cumulative worth at contract rates of work properly carried out to a given date.
  definitionZh: 截至某日已妥善完成的工程按合約單價計算的累計價值。
  related: [interim-valuation, retention-money]
- en: materials on site
  zh: 工地存料
  abbreviations: [MOS]
  synonyms: [unfixed materials]
  zhSynonyms: [到場物料, 地盤物料]
  definition: Materials delivered for the permanent works but not yet fixed, whose value may be included in an interim payment.
  definitionZh: 已運抵工地但尚未安裝的永久工程物料，其價值可計入中期付款。
  related: [off-site-materials, interim-valuation]
- en: off-site materials
  zh: 工地以外物料
  synonyms: [materials off site]
  zhSynonyms: [場外物料]
  definition: Goods made or stored elsewhere for the works, paid for only if the contract allows and ownership is secured.
  definitionZh: 在工地以外製造或存放的工程物料，須合約容許且擁有權獲保障才可獲付款。
  related: [materials-on-site, advance-payment-bond]
- en: advance payment
  zh: 預付款
  synonyms: [mobilisation payment]
  zhSynonyms: [預支款項]
  site: [上期]
  definition: Money paid before work is done to help with start-up costs, recovered from later payments.
  definitionZh: 施工前支付以協助應付開工開支的款項，其後從付款中扣回。
  related: [advance-payment-bond, deposit]
- en: milestone payment
  zh: 里程碑付款
  synonyms: [stage payment]
  zhSynonyms: [階段付款, 按階段付款]
  mainland: [节点付款]
  definition: A fixed sum that falls due when a defined stage of work is achieved.
  definitionZh: 達到指定工程階段時須支付的定額款項。
  related: [milestone, interim-payment]
- en: retention money
  zh: 保留金
  synonyms: [retention, retainage, retention fund]
  zhSynonyms: [保固金, 扣留金, 工程保留金, 工程保固金]
  mainland: [质量保证金, 质保金]
  definition: A percentage held back from each payment as security for completion and the repair of defects.
  definitionZh: 從每期付款扣起的某個百分率，作為完成工程及修妥缺陷的保證。
  related: [limit-of-retention, release-of-retention, retention-bond]
- en: limit of retention
  zh: 保留金上限
  synonyms: [maximum retention]
  definition: The maximum total that may be held as retention under the contract.
  definitionZh: 根據合約可扣起的保留金最高總額。
  related: [retention-money, release-of-retention]
- en: release of retention
  zh: 發還保留金
  synonyms: [retention release]
  zhSynonyms: [發放保留金]
  mainland: [质保金返还]
  definition: Payment of retention to the contractor, often half at completion and the rest after defects are made good.
  definitionZh: 向承建商付還保留金，常見安排是竣工時發還一半，餘款在缺陷修妥後發還。
  related: [retention-money, maintenance-certificate]
- en: period of honouring certificates
  zh: 證書付款期
  synonyms: [period for payment of certificates, payment period]
  site: [數期]
  definition: The time that the employer has to pay after a certificate is issued or presented.
  definitionZh: 證書簽發或提交後，僱主須付款的期限。
  related: [payment-certificate, right-to-suspend]
- en: payment on account
  zh: 暫付款項
  synonyms: [on-account payment]
  definition: A provisional payment for a variation or claim whose value is not yet agreed.
  definitionZh: 就價值尚未議定的工程變更或申索先行支付的款項。
  related: [interim-payment, valuation-of-variations]
- en: direct payment
  zh: 直接付款
  site: [代支]
  definition: Payment made straight to a subcontractor or worker by a party higher in the contract chain, and recovered from the party who owed it.
  definitionZh: 由合約鏈較上層的一方直接付款予分包商或工人，再向原應付款的一方扣回。
  related: [nominated-subcontractor, set-off]
- en: overpayment
  zh: 多付款項
  synonyms: [over-certification]
  mainland: [超付]
  definition: Payment above the true value of the work, normally recovered in a later certificate.
  definitionZh: 超出工程實際價值的付款，通常在其後的證書中扣回。
  related: [interim-valuation, deduction]
- en: contra charge
  zh: 對銷扣款
  synonyms: [back charge, contra]
  zhSynonyms: [代工扣款]
  site: [扣數, 代工]
  mainland: [反扣款]
  definition: A cost charged to a subcontractor for things supplied to it or work done in its place.
  definitionZh: 因向分包商提供物資或代其施工而向其收回的費用。
  related: [set-off, deduction, subcontractor]
- en: set-off
  zh: 抵銷
  synonyms: [right of set-off]
  definition: Reducing a sum owed to another party by a sum that the other party owes.
  definitionZh: 以對方所欠的款項扣減己方應付的款項。
  related: [contra-charge, counterclaim]
- en: price fluctuation
  zh: 價格調整
  abbreviations: [CPF]
  synonyms: [contract price fluctuation, fluctuations, price adjustment, escalation, price escalation]
  zhSynonyms: [合約價格調整, 價格波動]
  mainland: [调差, 价差调整]
  definition: Adjustment of payments up or down for changes in labour and material prices after tender.
  definitionZh: 因應投標後人工及物料價格的變動而上調或下調付款。
  related: [price-fluctuation-factor, schedule-of-proportions, cost-index]
- en: price fluctuation factor
  zh: 價格調整因數
  abbreviations: [PFF]
  synonyms: [price adjustment factor]
  mainland: [调价系数]
  definition: The multiplier, calculated from weighted index movements, applied to the value of a period's work.
  definitionZh: 按各指數的加權變動計算，並套用於每期工程價值的乘數。
  related: [price-fluctuation, schedule-of-proportions]
- en: schedule of proportions
  zh: 價格調整比例表
  mainland: [价格指数权重表]
  definition: The table of weightings for labour and each main material used to calculate price fluctuation.
  definitionZh: 列出人工及各主要物料所佔比重，用以計算價格調整的附表。
  related: [price-fluctuation-factor, cost-index]
- en: valuation of variations
  zh: 工程變更估價
  synonyms: [variation assessment, VO assessment]
  zhSynonyms: [更改工程估值]
  mainland: [变更估价]
  definition: Pricing changed work at contract rates, adjusted rates, fair rates or daywork, as the contract directs.
  definitionZh: 按合約規定，以合約單價、經調整單價、公平單價或計日工評估變更工程的價值。
  related: [variation, pro-rata-rate, star-rate, daywork]
- en: contract rate
  zh: 合約單價
  synonyms: [BQ rate, bill rate]
  mainland: [合同单价]
  definition: A unit rate stated in the contract, applied to work of similar character done in similar conditions.
  definitionZh: 合約所載的單價，適用於性質及施工條件相若的工程。
  related: [unit-rate, pro-rata-rate]
- en: pro rata rate
  zh: 按比例調整單價
  mainland: [类似项目单价]
  definition: A rate derived from a contract rate by adjusting for a difference in size, material or conditions.
  definitionZh: 因應尺寸、物料或施工條件的差異，由合約單價推算的單價。
  related: [contract-rate, star-rate]
- en: star rate
  zh: 新單價
  synonyms: [new rate]
  zhSynonyms: [新增單價]
  definition: A rate agreed or fixed for varied work that has no comparable item in the contract.
  definitionZh: 為合約內沒有相若項目的變更工程而議定或釐定的單價。
  related: [pro-rata-rate, rate-build-up, fair-valuation]
- en: fair valuation
  zh: 公平估價
  synonyms: [fair rate]
  definition: Valuing work at reasonable cost plus overheads and profit where contract rates do not apply.
  definitionZh: 在合約單價不適用時，按合理成本加間接費用及利潤估價。
  related: [star-rate, market-rate]
- en: omission
  zh: 刪減工程
  synonyms: [omitted work]
  zhSynonyms: [減帳, 減賬]
  site: [減數]
  definition: Work removed from the contract by instruction, and the resulting reduction in price.
  definitionZh: 按指示從合約刪除的工程，以及因而減少的價款。
  related: [addition, variation]
- en: addition
  zh: 增加工程
  synonyms: [additional work, extra work]
  zhSynonyms: [額外工程, 加帳, 加賬]
  site: [後加, 加數]
  mainland: [增项]
  definition: Work added to the contract by instruction, and the resulting increase in price.
  definitionZh: 按指示加入合約的工程，以及因而增加的價款。
  related: [omission, variation]
- en: credit for old materials
  zh: 舊料折價
  synonyms: [salvage value]
  definition: A sum that the contractor allows the employer for keeping materials recovered from demolition.
  definitionZh: 承建商因保留拆卸所得物料而給予僱主的減價。
  related: [deduction, bills-of-quantities]
- en: final account
  zh: 工程結算
  abbreviations: [FA]
  zhSynonyms: [最終帳目, 最後結算, 決算, 最終賬目, 最終結算, 結算]
  site: [埋數, 埋尾數]
  mainland: [竣工结算]
  definition: The closing calculation of the contract price, taking in variations, remeasurement, fluctuations and claims.
  definitionZh: 合約價款的最終計算，包括工程變更、重新計量、價格調整及申索。
  related: [statement-of-final-account, final-contract-sum, final-certificate]
- en: statement of final account
  zh: 結算書
  synonyms: [final account statement]
  mainland: [竣工结算书]
  definition: The summary of the final account that the parties sign to record their agreement.
  definitionZh: 雙方簽署以確認同意工程結算的摘要文件。
  related: [final-account, final-payment]
- en: final contract sum
  zh: 最終合約金額
  synonyms: [outturn cost]
  zhSynonyms: [結算金額]
  mainland: [结算价]
  definition: The total payable for the works after every adjustment under the contract.
  definitionZh: 按合約作出所有調整後應付的工程總額。
  related: [contract-sum, final-account]
- en: final payment
  zh: 尾期付款
  zhSynonyms: [尾款, 最後付款]
  site: [尾數, 尾糧]
  mainland: [最终结清]
  definition: The balance paid once the final account is settled.
  definitionZh: 工程結算完成後支付的餘款。
  related: [final-certificate, release-of-retention]
- en: defined cost
  zh: 界定成本
  definition: Under NEC, the categories of the contractor's cost that count for payment and for assessing compensation events.
  definitionZh: 在新工程合約下，可用以計算付款及評估補償事件的承建商成本類別。
  related: [disallowed-cost, schedule-of-cost-components, fee-percentage]
- en: disallowed cost
  zh: 不獲承認成本
  definition: Under NEC cost-based options, cost that is not reimbursed, for example because records do not justify it.
  definitionZh: 在新工程合約按成本付款的選項下不獲發還的費用，例如沒有記錄支持的開支。
  related: [defined-cost, open-book-accounting]
- en: fee percentage
  zh: 費用百分率
  definition: The tendered percentage added to Defined Cost under NEC to cover profit and all other costs.
  definitionZh: 在新工程合約下加於界定成本之上的投標百分率，以涵蓋利潤及其他一切開支。
  related: [defined-cost, mark-up]
- en: schedule of cost components
  zh: 成本組成表
  abbreviations: [SoCC]
  definition: The NEC schedule that lists which costs of people, equipment, materials and charges form Defined Cost.
  definitionZh: 新工程合約的附表，列明哪些人員、設備、物料及收費的開支屬界定成本。
  related: [defined-cost, new-engineering-contract]
- en: price for work done to date
  zh: 至今已完成工程價格
  abbreviations: [PWDD]
  definition: The NEC term for the cumulative amount earned at an assessment date, calculated according to the main option.
  definitionZh: 新工程合約用語，指按主要選項計算、截至評估日累計應得的款額。
  related: [main-option, defined-cost]
- en: target cost
  zh: 目標成本
  synonyms: [target price]
  zhSynonyms: [目標價格]
  definition: The agreed figure against which actual cost is compared in a target contract, adjusted for compensation events.
  definitionZh: 目標價合約中用以與實際成本比較的議定金額，會因補償事件而調整。
  related: [target-contract, pain-and-gain-share]
- en: pain and gain share
  zh: 超支分擔及節餘分享
  synonyms: [pain share, gain share, pain/gain, contractor's share]
  definition: The sharing between employer and contractor of spending above, or savings below, the target.
  definitionZh: 僱主與承建商分擔超出目標的開支，或分享低於目標的節餘的機制。
  related: [target-cost, target-contract]
- en: open-book accounting
  zh: 公開帳目
  synonyms: [open book]
  zhSynonyms: [公開賬目]
  definition: An arrangement under which the employer may inspect the contractor's actual cost records.
  definitionZh: 僱主可查閱承建商實際成本記錄的安排。
  related: [defined-cost, cost-reimbursable-contract]
- en: reinstatement cost assessment
  zh: 重建成本評估
  synonyms: [fire insurance valuation]
  zhSynonyms: [火險估價]
  mainland: [重置成本评估]
  definition: An estimate of the cost of demolishing and rebuilding a property, used to set the sum insured.
  definitionZh: 估算拆卸及重建物業所需的費用，用以釐定投保額。
  related: [insurance-policy, construction-cost]
- en: working capital
  zh: 營運資金
  zhSynonyms: [流動資金, 周轉資金]
  definition: Current assets less current liabilities, checked to see whether a contractor can finance its workload.
  definitionZh: 流動資產減去流動負債的淨額，用以審核承建商是否有財力應付手上工程。
  related: [cash-flow-forecast, prequalification]
- en: feasibility study
  zh: 可行性研究
  abbreviations: [FS]
  definition: An early study of whether a project is technically, financially and environmentally workable.
  definitionZh: 在項目早期就技術、財務及環境方面是否可行而進行的研究。
  related: [technical-feasibility-statement, rough-indication-of-cost]
- en: Finance Committee
  zh: 財務委員會
  abbreviations: [FC]
  zhSynonyms: [財委會, 立法會財務委員會]
  definition: The Legislative Council committee that examines and approves public spending proposals, including major public works.
  definitionZh: 審核及批准公共開支建議的立法會委員會，審批範圍包括大型工務工程。
  related: [funding-approval, public-works-subcommittee]
- en: Public Works Subcommittee
  zh: 工務小組委員會
  abbreviations: [PWSC]
  zhSynonyms: [工務小組]
  definition: The subcommittee that examines funding proposals for public works and makes recommendations to the Finance Committee.
  definitionZh: 審核工務工程撥款建議，並向財務委員會提出建議的小組委員會。
  related: [finance-committee, public-works-programme]
- en: assistant quantity surveyor
  zh: 助理工料測量師
  abbreviations: [AQS]
  synonyms: [assistant QS]
  definition: A junior member of the cost team who measures work and prepares valuations under a quantity surveyor.
  definitionZh: 在工料測量師指導下計量工程及擬備估值的初級人員。
  related: [quantity-surveyor, taking-off]
- en: successful tenderer
  zh: 中標者
  synonyms: [successful bidder, winning bidder]
  zhSynonyms: [中標承建商]
  mainland: [中标人]
  definition: The tenderer whose tender is accepted.
  definitionZh: 標書獲接納的投標者。
  related: [contract-award, letter-of-acceptance]
- en: shortlist
  zh: 入圍名單
  synonyms: [shortlisting]
  mainland: [短名单]
  definition: The firms chosen from a larger field to tender or to go on to the next stage of assessment.
  definitionZh: 從眾多公司中選出，可參與投標或進入下一輪評審的公司名單。
  related: [prequalification, selective-tendering]
- en: request for quotation
  zh: 報價邀請
  abbreviations: [RFQ]
  synonyms: [invitation to quote]
  zhSynonyms: [邀請報價, 索取報價]
  site: [問價]
  mainland: [询价]
  definition: A request to suppliers or subcontractors to price stated goods or work.
  definitionZh: 邀請供應商或分包商就指明貨品或工作報價。
  related: [quotation, purchase-order]
- en: price proposal
  zh: 價格建議書
  synonyms: [fee proposal]
  zhSynonyms: [費用建議書]
  mainland: [商务标]
  definition: The priced part of a tender, opened after the technical proposal has been marked under a two-envelope system.
  definitionZh: 標書內載有價格的部分；在雙信封制下，於技術建議書評分後才開啟。
  related: [technical-proposal, two-envelope-system]
- en: payment terms
  zh: 付款條款
  synonyms: [terms of payment]
  zhSynonyms: [付款條件, 付款方式]
  definition: The agreed rules on when, how and in what instalments a price is paid.
  definitionZh: 有關何時、如何及分多少期支付價款的協定。
  related: [interim-payment, deposit]
- en: free-issue material
  zh: 僱主供應物料
  synonyms: [employer-supplied material, owner-furnished material]
  zhSynonyms: [業主供應物料]
  mainland: [甲供材料, 甲供材]
  definition: Material that the employer buys and gives to the contractor to fix without charge.
  definitionZh: 由僱主購買，免費交予承建商安裝的物料。
  related: [labour-only, wastage]
- en: capital cost
  zh: 建設費用
  abbreviations: [CAPEX]
  synonyms: [capital expenditure]
  zhSynonyms: [資本開支, 非經常開支]
  mainland: [资本性支出]
  definition: The one-off cost of creating an asset, as distinct from the cost of running it.
  definitionZh: 建造資產的一次性費用，有別於營運該資產的開支。
  related: [recurrent-cost, life-cycle-costing]
- en: recurrent cost
  zh: 經常開支
  abbreviations: [OPEX]
  synonyms: [recurrent expenditure, operating cost, running cost]
  zhSynonyms: [經常費用, 營運成本]
  mainland: [运营成本]
  definition: The cost, arising every year, of operating and maintaining a completed facility.
  definitionZh: 已落成設施每年所需的營運及保養開支。
  related: [capital-cost, life-cycle-costing]
- en: inflation
  zh: 通脹
  zhSynonyms: [通貨膨脹]
  definition: A general rise in prices, allowed for in estimates by forecasting to the time of payment.
  definitionZh: 物價普遍上升；估算時按預計付款時間把升幅計算在內。
  related: [money-of-the-day-prices, price-fluctuation]
- en: depreciation
  zh: 折舊
  definition: The loss in value of plant or a building through age and use, charged as a cost over its life.
  definitionZh: 機械或建築物因年期及使用而減少的價值，在其使用期內分攤為成本。
  related: [plant-cost, depreciated-replacement-cost]
- en: cost
  zh: 成本
  zhSynonyms: [費用, 造價]
  definition: The money spent on the labour, materials, plant and overheads of a piece of work.
  definitionZh: 一項工程在人工、物料、機械及間接開支上所花的金額。
  related: [defined-cost, cost-control, prolongation-cost]
- en: price
  zh: 價格
  zhSynonyms: [價錢]
  definition: The amount that a contractor or supplier charges, which is its cost plus profit.
  definitionZh: 承建商或供應商收取的金額，即成本加利潤。
  related: [price-fluctuation, reserve-price, price-fluctuation-factor]
- en: fee
  zh: 費用
  zhSynonyms: [酬金, 收費]
  definition: A charge for a professional service or an application; under NEC, the percentage added to Defined Cost.
  definitionZh: 專業服務或申請的收費；在新工程合約下則指在界定成本上附加的百分比。
  related: [management-fee, fee-percentage, professional-fee]
- en: wage
  zh: 工資
  synonyms: [wages]
  zhSynonyms: [薪金]
  site: [糧, 人工]
  definition: Pay for a worker's labour, on site usually reckoned by the day.
  definitionZh: 工人的勞動報酬，在地盤一般按日計算。
  related: [labour, construction-worker]
- en: floor area
  zh: 樓面面積
  definition: The area of a storey or a room, measured by rules that differ with the purpose.
  definitionZh: 樓層或房間的面積，量度方法視乎用途而定。
  related: [gross-floor-area, usable-floor-area, construction-floor-area]
- en: levy
  zh: 徵款
  definition: A statutory charge on the value of construction operations that funds industry training and compensation schemes.
  definitionZh: 按建造工程價值徵收的法定款項，用以資助行業培訓及補償計劃。
  related: [construction-industry-levy]
