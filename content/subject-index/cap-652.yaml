chapter:
  en: Construction Industry Security of Payment Ordinance; SOPO; SOPL; CISOP; adjudication; getting paid
  zh: 建造業付款保障條例; 付款保障; 審裁; 追糧; 拖欠工程款; 追數
provisions:
  s1:
    en: when security of payment law starts; commencement date; 28 August 2025
    zh: 付款保障條例生效日期; 幾時實施; 2025年8月28日
  s2:
    en: meaning of construction contract; meaning of progress payment; meaning of owner; meaning of contract value; meaning of residential unit; meaning of nominating body
    zh: 建造合約定義; 進度款定義; 擁有人定義; 合約價值定義; 住宅單位定義; 提名團體定義
  s3:
    en: what work security of payment covers; meaning of construction work; maintenance and demolition; E&M; landscaping and painting; is repair or fitting out covered; site investigation; scaffolding and site formation
    zh: 建造工作定義; 付款保障涵蓋工程; 維修拆卸; 機電; 園境油漆; 邊類工程受保障; 改建加建; 地盤勘測挖掘; 棚架
  s4:
    en: meaning of public contract; meaning of main private contract; government or private job; specified entity
    zh: 公營合約定義; 私營主合約定義; 政府工定私人工; 指明實體
  s5:
    en: meaning of subcontract; lower tiers; sub-subcontractor; supply chain
    zh: 分包合約定義; 多層分判; 二判三判; 供應鏈
  s6:
    en: suppliers and consultants covered; related goods and services; plant hire; labour supply; QS and design fees; testing; material supplier unpaid; architect or engineer fees; haulage and disposal
    zh: 相關貨品及服務定義; 供應商顧問; 租機; 勞務供應; 設計測量費; 材料; 材料商追數; 則師顧問費受唔受保障; 運輸棄置; 工程測試
  s7:
    en: application to government contracts; public works subcontracts; oral contract; contract date and value; does SOP apply to my government job; small subcontract covered; signed before commencement
    zh: 適用於公營合約; 政府工程分判; 口頭合約; 簽約日期及金額; 政府工受唔受保障; 細額分判; 生效前簽約; 冇書面合約
  s8:
    en: application to private projects; new buildings; A&A works needing BD consent; private subcontracts; oral contract; developer's project covered; fit-out and repair; minimum contract sum
    zh: 適用於私營合約; 新建工程; 須屋宇署批准的改建; 私人工程分判; 口頭協議; 發展商項目受唔受保障; 商場裝修; 主合約金額門檻
  s9:
    en: excluded contracts; home renovation; residential common parts repair; work outside Hong Kong; employment contract; flat decoration not covered; owners' corporation works; employee wages
    zh: 不適用合約; 家居裝修; 住宅大廈大維修; 香港以外工程; 僱傭合約; 屋企裝修追數; 法團維修工程; 工人欠薪不適用; 境外項目
  s10:
    en: Government bound by security of payment; claim against department
    zh: 付款保障適用於政府; 向政府部門追款
  s11:
    en: contracting out; waive adjudication rights; void clause; contract overrides statute; can parties opt out; clause banning adjudication; signed waiver
    zh: 不得以合約排除條例; 放棄審裁權; 條款無效; 合約與條例抵觸; 合約寫明唔准審裁; 簽咗放棄權利; 約定排除
  s12:
    en: meaning of billing date; when to submit claim; month end default; default claim date; contract silent; monthly application
    zh: 發單日定義; 幾時入糧單; 預設月底; 合約冇寫入單日; 每月最後一日; 請款日期
  s13:
    en: right to progress payment; interim payment entitlement; supplier right to be paid; entitled to be paid for work done; stage payment; goods delivered
    zh: 收取進度款權利; 中期糧款; 有權出糧; 做咗嘢有冇權收錢; 工程進度款; 供貨後收款
  s14:
    en: valuing progress payment; contract rates; variations; deduction for defects; no agreed price; how interim amount is calculated; reasonable rate; defective work value
    zh: 進度款金額; 估值計糧; 合約單價; 後加工程; 缺陷扣款; 糧款點計; 冇議價用合理價; 工程變更計價; 執漏扣錢
  s15:
    en: payment deadline; 60 days maximum; how long to pay subcontractor; due date; 90 day terms; when must client pay; late payment; longest credit period; earlier agreed date
    zh: 付款限期; 最長60日; 幾耐要出糧; 數期; 找數期限; 入糧單後幾多日收錢; 拖糧; 工程款支付期限; 合約可訂較早日期
  s16:
    en: agreeing payment terms; payment intervals; milestone payments; number of payments; can we set our own schedule; monthly or stage; agreed response date
    zh: 議定付款條款; 出糧周期; 階段付款; 期數; 可唔可以自訂糧期; 按月或按節點; 議定回應日期
  s17:
    en: pay when paid; pay if paid; back to back payment; conditional payment unenforceable; main con not yet paid; withholding until employer pays; upstream payment; is clause legal
    zh: 有條件付款條文; 先收款後付款; 背靠背; 大判未收錢唔出糧; 收到先俾; 條款無效; 業主未俾錢可唔可以拖; 上家未找數; 甲方付款為前提
  s18:
    en: payment claim requirements; valid interim application; what to include; one claim per period; early claim; how to apply for payment; invoice in writing; show calculation; duplicate claim
    zh: 付款申索; 糧單內容; 申請出糧; 每期一次; 書面列明金額計算; 點樣入糧單; 請款申請; 進度款申報; 早交視為發單日送達
  s19:
    en: payment response contents; payment certificate; admitted amount; amend response; reply to claim; how to answer subcontractor's application; pay less notice; explain difference
    zh: 付款回應; 批糧證書; 認付款額; 修訂回應; 回覆糧單; 收到糧單點覆; 少批要列明差額計算; 書面回覆
  s20:
    en: payment response deadline; 30 days; time to certify; reply time limit; how many days to respond to claim; QS assessment period; late certificate
    zh: 付款回應限期; 30日; 幾耐要批糧; 回覆期限; 幾多日內要覆糧單; 審核進度款時限; 合約可訂較短
  s21:
    en: no payment response; ignored claim; lose set-off; contra charges barred; deemed disputed; missed response deadline; silence on application; cannot deduct backcharges
    zh: 沒有付款回應後果; 唔覆糧單; 不得抵銷; 扣數; 視為爭議; 過期冇批糧; 大判唔理申索; 不能扣代工費
  s22:
    en: meaning of working day in adjudication; Saturday; typhoon or black rain day; meaning of determination
    zh: 審裁工作日定義; 星期六; 打風黑雨日; 裁定定義
  s23:
    en: when payment dispute arises; under-certified; admitted amount unpaid; claim handling procedure; additional payment claims; claim rejected or cut; certified but not paid; when can I adjudicate
    zh: 付款爭議何時產生; 批少咗糧; 認付未付; 申索處理程序; 額外付款; 糧單被cut; 批咗唔出; 幾時可以審裁; 沒有回應
  s24:
    en: deadline to start adjudication; 28 days; right to adjudicate; time bar; how long to refer dispute; chase unpaid money; last day to file
    zh: 提起審裁期限; 28日; 有權審裁; 過期; 被拖數點追; 幾多日內提出; 拖欠工程款申請時限
  s25:
    en: how to start adjudication; adjudication notice contents; serve nominating body; fresh notice; steps to begin; what notice must state; 8 working days
    zh: 如何提起審裁; 審裁通知內容; 送達提名團體; 重新提出; 審裁第一步; 通知要寫乜; 申請流程; 8個工作日
  s26:
    en: appoint adjudicator; nominating body named in contract; 7 working days; ANB; who chooses adjudicator; how soon appointed; written notification
    zh: 委任審裁員; 合約指明提名團體; 7個工作日; 邊個揀審裁員; 幾耐委任; 書面通知雙方
  s27:
    en: no nominating body in contract; claimant names two; respondent picks in 5 working days; contract silent on ANB; several bodies listed; respondent fails to choose
    zh: 合約沒有指明提名團體; 申索人提名兩個; 答辯人5個工作日內選擇; 合約冇寫機構; 對方唔揀; 申索人3個工作日內自選
  s28:
    en: who can be adjudicator; panel; eligibility; conflict of interest; adjudicator qualifications; impartial; must be on panel
    zh: 誰可任審裁員; 名單; 資格; 利益衝突; 邊個做得審裁員; 須在提名團體名單; 獨立公正
  s29:
    en: adjudicator declaration; disclose interests; independence
    zh: 審裁員申報利益; 披露; 獨立公正
  s30:
    en: adjudication submission; 1 working day; claimant's case; supporting evidence; when to file referral; deadline after appointment; claim documents
    zh: 審裁陳詞; 1個工作日; 申索人文件; 證據; 委任後幾時交文件; 提交申請材料期限; 書面陳詞
  s31:
    en: adjudication response; 20 working days; respondent's defence; extension; received adjudication claim; how long to defend; ask for more time
    zh: 審裁回應; 20個工作日; 答辯人抗辯; 延期; 被人提審裁點算; 幾耐內答辯; 答辯期限
  s32:
    en: claimant's reply; 2 working days; answer to adjudication response; time to rebut defence; object to new material; longer period
    zh: 審裁答覆; 2個工作日; 申索人回覆; 收到答辯後幾耐回覆; 反對新材料; 可延長
  s33:
    en: adjudicator jurisdiction; what can be decided; jurisdiction challenge; can adjudicator decide other issues; rules on own power; scope
    zh: 審裁員管轄權; 可裁定事項; 質疑權限; 審裁員有冇權審; 只限付款爭議; 自行裁定管轄權
  s34:
    en: conduct of adjudication; rules of evidence do not apply; procedure
    zh: 審裁如何進行; 不受證據規則約束; 程序
  s35:
    en: adjudicator powers and duties; site inspection; appoint expert; conference; opening up; language
    zh: 審裁員權力職責; 實地視察; 委任專家; 會議; 開鑿檢查; 語文
  s36:
    en: respondent ignores adjudication; no response filed; decide on available papers; what if other side stays silent; default decision; ignoring directions
    zh: 答辯人不理審裁; 沒有回應; 按現有文件裁定; 對方唔答辯點算; 缺席裁定; 不遵從指示
  s37:
    en: late submissions; ambush; new evidence disregarded; unseen documents; missed filing deadline; surprise expert report; not considered
    zh: 逾期陳詞; 突襲; 不理會新證據; 未見過的文件; 遲交文件; 臨時先交報告; 不予考慮
  s38:
    en: lawyer in adjudication; representation; claims consultant; changing representative; do I need a solicitor; QS can represent; non-lawyer
    zh: 審裁要唔要律師; 代表; 索償顧問; 更換代表; 可唔可以搵測量師代表; 代理人; 毋須法律資格
  s39:
    en: adjudicator resigns; too complex for time limit; conflict
    zh: 審裁員辭任; 未能限期內裁定; 利益衝突
  s40:
    en: withdraw adjudication; drop claim; who pays on withdrawal; cancel adjudication midway; written notice; claimant bears costs
    zh: 撤回審裁; 取消申索; 撤回費用; 中途唔追; 撤案; 書面通知; 申索人承擔
  s41:
    en: adjudication terminated; settlement; paid in full; missed deadline
    zh: 審裁終止; 和解; 全數付款; 錯過限期
  s42:
    en: adjudicator's decision; 55 working days; how long adjudication takes; interest; extension of time; written reasons; when will result come; decision deadline; amount payable
    zh: 審裁裁定; 55個工作日; 審裁要幾耐; 利息; 延長工期; 書面理由; 幾時有結果; 裁決期限; 應付金額; 費用比例
  s43:
    en: when to pay adjudicated amount; 30 days; payment after decision; lost adjudication; time to pay award; period set by adjudicator
    zh: 經審裁款額付款限期; 30日; 裁定後幾時俾錢; 輸咗幾多日內找數; 履行期限; 審裁員指明期間
  s44:
    en: is adjudication binding; interim binding; pay now argue later; final or not; must I comply with decision; until arbitration or court; settlement overrides
    zh: 裁定約束力; 暫時約束; 先付款後爭議; 是否最終; 審裁結果使唔使跟; 直至仲裁或法院判決; 書面和解
  s45:
    en: slip rule; correct calculation error; typo in determination; wrong figure in decision; arithmetic mistake; payment time unchanged
    zh: 更正裁定; 計錯數; 文書錯誤; 裁定打錯字; 筆誤補正; 付款期限不變
  s46:
    en: second adjudication; earlier valuation binds; value changed
    zh: 其後審裁; 沿用先前估值; 價值改變
  s48:
    en: set aside determination; challenge adjudicator's decision; 14 days; natural justice; pay into court; appeal; unhappy with result; fraud or bias; exceeded jurisdiction
    zh: 撤銷裁定; 推翻審裁結果; 14日; 自然公正; 繳存法院; 上訴; 不服審裁; 欺詐賄賂; 偏私; 越權
  s49:
    en: enforce adjudication decision; loser refuses to pay; leave of court; judgment; won but still unpaid; apply to court; affidavit
    zh: 強制執行裁定; 輸咗唔俾錢; 法院許可; 判決; 贏咗收唔到錢; 申請法院執行; 誓章
  s51:
    en: arbitration or litigation alongside adjudication; right to sue; parallel proceedings; can I arbitrate at same time; court case ongoing; does adjudication stop
    zh: 審裁與仲裁訴訟並行; 仍可打官司; 其他程序; 可唔可以同時仲裁; 已經入稟; 審裁不受影響
  s52:
    en: adjudication confidentiality; disclose decision; tell bank or insurer; is adjudication private; publish result; share with adviser
    zh: 審裁保密; 披露裁定; 告知銀行保險公司; 結果可唔可以公開; 話俾人知; 告知專業顧問
  s53:
    en: legal costs in adjudication; each side bears own; recover lawyer fees; can winner claim solicitor costs; consultant fees; no costs shifting
    zh: 審裁律師費; 各自承擔; 可否追討訟費; 贏咗可唔可以攞返律師費; 顧問費自付; 輸方毋須賠
  s54:
    en: who pays adjudicator's fees; adjudication costs; joint and several; expert fees; how much does adjudication cost; apportioned by adjudicator; equal shares
    zh: 審裁員費用誰付; 審裁程序費用; 共同及各別責任; 專家費; 審裁要幾錢; 邊個俾; 按比例或平均分擔
  s55:
    en: splitting adjudication costs; relative success; unreasonable conduct
    zh: 審裁費用分攤; 勝負比例; 不合理行為
  s56:
    en: adjudicator loses fee; resignation or late decision; fees after set aside
    zh: 審裁員不得收費; 辭任或逾期; 撤銷後費用
  s57:
    en: EOT disputes in private contracts; time-related dispute; prolongation cost; liquidated damages; cannot adjudicate; delay claim on private job; EOT agreed but money disputed; loss and expense
    zh: 私營合約工期爭議; 延長工期; 延誤費用; 誤期賠償; 不得審裁; 私人工延期索償; 工期索賠; 已同意工期只爭金額可審裁
  s58:
    en: meaning of delay; notice of intention; working day for suspension
    zh: 延遲定義; 意向通知定義; 停工工作日定義
  s59:
    en: suspend work for non-payment; go slow; admitted amount unpaid; 5 working days notice; notify owner; time and cost entitlement; resume work; can I down tools; walk off site; stop deliveries; not breach of contract
    zh: 唔出糧可否停工; 減慢進度; 認付款額未付; 5個工作日通知; 通知業主; 延期及損失; 復工; 批咗糧唔俾錢; 拖欠工程款暫停施工; 停止供貨; 書面意向通知
  s60:
    en: suspend work after adjudication; adjudicated amount unpaid; slow down; 5 working days notice; stop work when award ignored; notify owner; not in breach
    zh: 裁定後唔俾錢停工; 經審裁款額未付; 減慢工程; 5個工作日通知; 贏咗審裁未收錢; 通知業主; 不算違約; 暫停供貨
  s62:
    en: Secretary for Development role; register nominating bodies; regulate fees; complaints
    zh: 發展局局長職能; 提名團體註冊; 規管收費; 投訴
  s63:
    en: nominating body appeal; registration refused; suspension
    zh: 提名團體上訴; 拒絕註冊; 暫時吊銷
  s64:
    en: nominating body functions; adjudicator panel; adjudication rules; training
    zh: 提名團體職能; 審裁員名單; 審裁規則; 培訓
  s65:
    en: nominating body fees; nomination charge; panel fee
    zh: 提名團體收費; 提名費; 名單費
  s66:
    en: sue adjudicator; immunity; good faith
    zh: 可否告審裁員; 民事責任豁免; 真誠行事
  s67:
    en: adjudicator as witness; not compellable; later arbitration
    zh: 審裁員作證; 不可強迫; 其後仲裁
  s68:
    en: serving adjudication documents; method set by nominating body; submissions
    zh: 送達審裁文件; 提名團體指明方式; 陳詞
  s69:
    en: how to serve payment claim; email or fax; registered post; deemed date of service; can claim be emailed; hand delivery; agreed method
    zh: 如何送達付款申索; 電郵傳真; 掛號; 視為送達日期; 糧單可唔可以email; 專人送交; 議定方式
  sch1:
    en: premises not residential units; hotel and guesthouse; hospital
    zh: 不屬住宅單位處所; 酒店賓館; 醫院
  sch2:
    en: structures covered by security of payment; specified structures; buildings roads slopes; utilities and marine works
    zh: 付款保障指明構築物; 樓宇道路斜坡; 公用設施; 海事工程
  sch3:
    en: public bodies list; MTR; Housing Authority; Airport Authority; universities; utilities; specified entities
    zh: 指明實體名單; 港鐵; 房委會; 機管局; 大學; 公用事業
  sch4:
    en: minimum contract value; security of payment threshold; $5 million works; $500,000 supply; how big must contract be; small jobs covered; qualifying amount
    zh: 最低合約價值; 付款保障門檻; 工程500萬; 供應50萬; 合約幾大先受保障; 細工程; 適用金額下限
  sch4_s1:
    en: works contract threshold; $5 million; main contract sum
    zh: 工程合約門檻; 五百萬; 主合約金額
  sch4_s2:
    en: supply or consultancy threshold; $500,000; goods and services only
    zh: 供應顧問合約門檻; 五十萬; 貨品服務
