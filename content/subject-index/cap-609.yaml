chapter:
  en: Arbitration Ordinance; construction arbitration; dispute resolution; UNCITRAL Model Law; HKIAC
  zh: 仲裁條例; 工程仲裁; 解決合約爭議; 示範法; 香港國際仲裁中心
provisions:
  s2:
    en: meaning of arbitral tribunal; meaning of Convention award; meaning of Mainland award; meaning of interim measure
    zh: 仲裁庭定義; 公約裁決定義; 內地裁決定義; 臨時措施定義
  s3:
    en: aim of arbitration law; party autonomy; fair and speedy
    zh: 仲裁目的及原則; 當事人自主; 公平迅速
  s4:
    en: Model Law force in Hong Kong; UNCITRAL
    zh: 示範法法律效力; 貿法委
  s5:
    en: which arbitrations are covered; seat in Hong Kong; foreign seat
    zh: 適用的仲裁; 仲裁地在香港; 境外仲裁
  s6:
    en: arbitration against Government; public works disputes
    zh: 與政府仲裁; 工務爭議
  s9:
    en: interpreting Model Law; international origin
    zh: 解釋示範法; 國際淵源
  s10:
    en: serving arbitration notices; deemed receipt; email; when notice counts as delivered; last known address; registered letter
    zh: 送達仲裁通知; 視為收到; 電郵; 文件幾時當收到; 最後地址; 搵唔到對方
  s11:
    en: waiver of objection; failing to object promptly; too late to complain; procedural breach; carried on without protest
    zh: 放棄異議權; 沒有及時反對; 事後先投訴; 明知違反程序; 繼續仲裁
  s12:
    en: court interference in arbitration; limited intervention
    zh: 法院干預仲裁; 限制介入
  s13:
    en: HKIAC as appointing authority; court's supervisory functions
    zh: 香港國際仲裁中心委任職能; 法院監督
  s14:
    en: limitation period for arbitration; time bar; claim too late; how long to bring arbitration; same as court; old dispute
    zh: 仲裁時效; 追訴期; 過期申索; 幾耐內要提仲裁; 訴訟時效適用; 舊數
  s15:
    en: interpleader sent to arbitration; competing claimants
    zh: 互爭權利訴訟; 轉交仲裁
  s16:
    en: arbitration court hearing in private; open court
    zh: 仲裁相關聆訊不公開; 閉門
  s17:
    en: reporting arbitration judgments; publication limits
    zh: 報道仲裁案件限制; 發表判決
  s18:
    en: arbitration confidentiality; disclose award; exceptions; is arbitration private; tell others the result; publish
    zh: 仲裁保密; 披露裁決; 例外; 仲裁結果可唔可以公開; 話俾人知; 保障法律權利可披露
  s19:
    en: valid arbitration clause; must be in writing; incorporation by reference; email agreement; oral agreement to arbitrate; unsigned contract; what counts
    zh: 仲裁協議形式; 仲裁條款須書面; 引用主合約條款; 電郵協議; 口頭協議算唔算; 冇簽名; 仲裁條款效力
  s20:
    en: stay of court action; sued despite arbitration clause; refer to arbitration; employment claims; can I go to court instead; stop lawsuit; apply before defence
    zh: 擱置訴訟; 有仲裁條款仍被告上法庭; 轉介仲裁; 僱傭申索; 可唔可以直接打官司; 中止訴訟; 首次答辯前申請
  s21:
    en: court protection despite arbitration clause; not a waiver
    zh: 有仲裁協議仍可申請法院保全; 不相抵觸
  s22:
    en: party dies; arbitration agreement survives
    zh: 一方死亡; 仲裁協議繼續有效
  s22A:
    en: meaning of emergency arbitrator
    zh: 緊急仲裁員定義
  s22B:
    en: enforce emergency arbitrator's order; urgent relief
    zh: 執行緊急仲裁員命令; 緊急濟助
  s23:
    en: how many arbitrators; one or three; HKIAC decides; sole or panel; contract silent; size of tribunal
    zh: 仲裁員人數; 一名或三名; 仲裁中心決定; 要幾多個仲裁員; 合約冇寫; 獨任或合議
  s24:
    en: appointing arbitrator; parties cannot agree; other side fails to nominate; 30 days; HKIAC appoints; how to choose arbitrator; default appointment; nationality
    zh: 委任仲裁員; 雙方傾唔掂; 對方不提名; 30天; 仲裁中心指定; 點揀仲裁員; 對方唔肯委任; 國籍不限
  s25:
    en: biased arbitrator; conflict of interest; disclosure; grounds for challenge; arbitrator knows other party; lacks qualifications; independence doubts
    zh: 仲裁員偏頗; 利益衝突; 披露; 迴避理由; 仲裁員識對方; 唔公正; 欠缺資格
  s26:
    en: how to remove arbitrator; challenge in 15 days; court decides; object to arbitrator; written reasons; challenge deadline
    zh: 撤換仲裁員程序; 15天內申請迴避; 法院決定; 點換仲裁員; 書面理由; 申請期限
  s27:
    en: arbitrator unable to act; undue delay; mandate ends; arbitrator too slow; illness; resignation
    zh: 仲裁員不能履職; 拖延; 終止委任; 仲裁員太慢; 患病; 辭任
  s28:
    en: replacement arbitrator; vacancy
    zh: 替代仲裁員; 補缺
  s29:
    en: arbitrator dies; appointor dies
    zh: 仲裁員死亡; 委任人去世
  s30:
    en: appoint umpire; even number of arbitrators
    zh: 委任公斷人; 雙數仲裁員
  s31:
    en: umpire's role; arbitrators deadlocked
    zh: 公斷人職能; 仲裁員意見不一
  s32:
    en: appoint mediator; mediation clause; mediator later arbitrates; no mediator named; nominator refuses; HKIAC appoints
    zh: 委任調解員; 調解條款; 調解員轉任仲裁員; 邊個揀調解員; 指定人拒絕委任; 仲裁中心委任
  s33:
    en: arbitrator as mediator; arb-med; written consent; switch to mediation; proceedings paused; confidential talks
    zh: 仲裁員兼任調解員; 仲裁中調解; 書面同意; 仲裁中途傾和解; 暫停仲裁; 調解資料保密
  s34:
    en: challenge tribunal's jurisdiction; separability; clause survives termination; competence; arbitrator has no power; contract void; when to object
    zh: 質疑仲裁庭管轄權; 仲裁條款獨立; 合約終止仍有效; 自裁管轄; 仲裁員冇權審; 管轄權異議; 合同無效
  s35:
    en: tribunal interim measures; injunction; preserve assets or evidence; urgent order before award; keep status quo; stop asset transfer
    zh: 仲裁庭臨時措施; 禁制令; 保全財產證據; 裁決前緊急命令; 維持現狀; 防止轉移資產
  s36:
    en: test for interim measure; irreparable harm; prospect of success
    zh: 臨時措施條件; 無法彌補損害; 勝訴可能
  s37:
    en: ex parte preliminary order; without notice
    zh: 單方面初步命令; 不通知對方
  s38:
    en: preliminary order lasts 20 days; notice to other party
    zh: 初步命令20天失效; 通知對方
  s39:
    en: vary or end interim measure
    zh: 修改或終止臨時措施
  s40:
    en: security for interim measure; applicant's undertaking
    zh: 臨時措施擔保; 申請人提供保證
  s41:
    en: disclose changed circumstances; interim measure
    zh: 披露情況改變; 臨時措施
  s42:
    en: damages for wrongful interim measure; costs
    zh: 錯誤臨時措施賠償; 費用
  s45:
    en: court injunction in aid of arbitration; freezing order; restrain bond call; apply to court before arbitration starts; urgent relief; overseas seat
    zh: 法院臨時措施; 凍結資產; 禁制追討履約保證; 仲裁前財產保全; 申請禁制令; 境外仲裁亦可
  s46:
    en: fair hearing; equal treatment; impartial tribunal
    zh: 公平聆訊; 平等對待; 仲裁庭公正
  s47:
    en: arbitration procedure; choose rules; evidence rules
    zh: 仲裁程序規則; 各方議定; 證據規則
  s48:
    en: seat of arbitration; hearing venue; where is arbitration held; place not agreed; meet elsewhere
    zh: 仲裁地點; 聆訊場地; 喺邊度仲裁; 冇約定由仲裁庭決定; 可在別處開庭
  s49:
    en: start arbitration; notice of arbitration; commencement date; how to begin; when does it start; written request received
    zh: 展開仲裁; 仲裁通知; 開始日期; 點樣提出仲裁; 申請仲裁; 對方收到書面要求
  s50:
    en: language of arbitration; Chinese or English; translation; can we use Cantonese; language not agreed; translate documents
    zh: 仲裁語文; 中文或英文; 翻譯; 可唔可以用廣東話; 冇約定由仲裁庭決定; 文件譯本
  s51:
    en: statement of claim and defence; pleadings; amend claim
    zh: 申索陳述書; 答辯書; 修改申索
  s52:
    en: oral hearing or documents only; notice of hearing; must there be a hearing; paper arbitration; request oral argument
    zh: 開庭或書面審理; 聆訊通知; 使唔使開庭; 只睇文件; 要求口頭聆訊
  s53:
    en: party does not turn up; no defence filed; peremptory order; respondent ignores arbitration; proceed in absence; default award
    zh: 一方缺席; 不交答辯; 最後敦促令; 對方唔理仲裁; 缺席裁決; 申索人不交陳述即終止
  s54:
    en: tribunal-appointed expert; assessor; expert report
    zh: 仲裁庭委任專家; 評估人員; 鑑定報告
  s55:
    en: summon witness to arbitration; subpoena; court help with evidence
    zh: 傳召證人; 法院協助取證; 交出文件
  s56:
    en: security for costs; discovery; inspect property; evidence on oath; claimant may not pay costs; order documents; take samples
    zh: 費用保證; 文件披露; 檢查財產; 宣誓作供; 要求交訟費保證金; 命令交文件; 取樣
  s57:
    en: cap recoverable costs; cost limit
    zh: 限制可追討費用; 訟費上限
  s58:
    en: missed contractual deadline to arbitrate; extend time; time bar clause; notice of arbitration served late; out of time; relief from deadline
    zh: 錯過合約仲裁期限; 延長時限; 逾期失權條款; 遲咗出仲裁通知; 過期補救; 申請延期
  s59:
    en: delay in pursuing claim; dismiss for want of prosecution; claimant sits on case; dormant arbitration; strike out
    zh: 拖延申索; 仲裁庭撤銷申索; 申索人拖住唔搞; 不合理延誤; 禁止再提
  s60:
    en: court order to inspect or preserve property; samples
    zh: 法院命令檢查保存財產; 取樣
  s61:
    en: enforce tribunal's directions; leave of court
    zh: 執行仲裁庭命令指示; 法院許可
  s62:
    en: removed arbitrator repays fees
    zh: 被撤換仲裁員退還收費
  s63:
    en: non-lawyer representation; claims consultant or QS as advocate; do I need a lawyer; foreign counsel; prepare documents
    zh: 非律師代表; 索償顧問測量師出庭; 仲裁使唔使請律師; 代理人資格; 擬備文件
  s64:
    en: governing law; law applied to dispute; trade usage
    zh: 適用法律; 準據法; 行業慣例
  s65:
    en: majority decision; three arbitrators
    zh: 多數決定; 三人仲裁庭
  s66:
    en: settle during arbitration; consent award; enforce settlement; deal reached midway; agreed terms; same effect as award
    zh: 仲裁期間和解; 和解裁決; 執行和解協議; 中途傾掂數; 按協議作裁決; 同等效力
  s67:
    en: form of award; signed with reasons; date and place; must award give reasons; in writing; majority signatures
    zh: 裁決形式內容; 簽署及理由; 日期地點; 裁決書要寫乜; 使唔使理由; 書面及多數簽署
  s68:
    en: end of arbitration; withdraw claim; final award
    zh: 仲裁程序終止; 撤回申索; 最終裁決
  s69:
    en: correct award error; interpretation; additional award; 30 days; miscalculation; typo; claim overlooked
    zh: 更正裁決; 解釋; 補充裁決; 30天; 裁決計錯數; 筆誤; 漏判
  s70:
    en: remedies arbitrator can give; specific performance
    zh: 仲裁庭可判補救; 強制履行
  s71:
    en: partial award; interim award; separate issues
    zh: 部分裁決; 中期裁決; 分項處理
  s72:
    en: deadline for award; court extends time; how long does arbitrator have; award overdue; no fixed limit
    zh: 作出裁決期限; 法院延期; 幾耐出裁決; 遲遲未判; 審理期限
  s73:
    en: award final and binding; effect; can I appeal; is decision final; bound by result
    zh: 裁決最終及具約束力; 一裁終局; 仲裁結果可唔可以上訴; 係咪最終; 雙方受約束
  s74:
    en: who pays arbitration costs; loser pays; settlement offer; Calderbank; recover legal fees; winner's costs; sealed offer
    zh: 仲裁費用誰付; 敗方支付; 和解提議; 贏咗可否攞返律師費; 訟費分擔; 仲裁庭收費
  s75:
    en: taxation of arbitration costs; court assesses
    zh: 仲裁訟費評定; 法院評定
  s76:
    en: recover claims consultant's fees; non-lawyer costs
    zh: 追討索償顧問費; 非律師費用
  s77:
    en: dispute arbitrator's fees; award withheld until paid; arbitrator overcharging; release of award; pay into court
    zh: 爭議仲裁員收費; 未付費扣起裁決; 仲裁員收費太貴; 唔俾錢唔發裁決; 繳存法院
  s78:
    en: liability for arbitrator's fees; joint and several
    zh: 支付仲裁員費用責任; 共同及各別
  s79:
    en: arbitrator awards interest; simple or compound; pre-award interest; interest on late payment; rate and period; interest on costs
    zh: 仲裁庭判利息; 單利複利; 裁決前利息; 欠款可唔可以追息; 利率及起計日; 訟費利息
  s80:
    en: interest after award; judgment rate; award paid late; interest runs from award date; what rate
    zh: 裁決後利息; 判定利率; 遲找裁決款項; 由裁決日起計息; 利率幾多
  s81:
    en: set aside arbitral award; overturn; 3 months; public policy; unable to present case; lost arbitration; grounds to cancel; invalid agreement; deadline
    zh: 撤銷仲裁裁決; 推翻; 三個月; 公共政策; 未能陳述案情; 輸咗仲裁點算; 不服裁決; 協議無效; 超越範圍; 申請期限
  s84:
    en: enforce arbitral award; loser does not pay; leave of court; collect money after winning; convert to judgment; apply to High Court
    zh: 強制執行仲裁裁決; 輸咗唔俾錢; 法院許可; 贏咗仲裁點收錢; 轉為判決; 向法院申請執行
  s85:
    en: documents to enforce award; certified copy; translation
    zh: 執行裁決所需文件; 核證副本; 譯本
  s86:
    en: resist enforcement of award; grounds for refusal; stop winner enforcing; no proper notice; invalid agreement
    zh: 拒絕執行裁決理由; 抗辯; 點阻止執行; 未獲通知; 仲裁協議無效
  s87:
    en: enforce foreign award; New York Convention
    zh: 執行外國裁決; 紐約公約
  s88:
    en: documents for Convention award enforcement
    zh: 執行公約裁決所需文件
  s89:
    en: refuse Convention award; grounds; foreign award defence
    zh: 拒絕執行公約裁決; 理由
  s90:
    en: New York Convention countries; declared parties
    zh: 紐約公約締約方; 宣布命令
  s92:
    en: enforce Mainland award in Hong Kong; China arbitration; CIETAC; PRC award against Hong Kong company; cross-border; recognition
    zh: 在港執行內地仲裁裁決; 大陸仲裁; 內地裁決喺香港追數; 跨境; 認可與執行
  s94:
    en: documents for Mainland award enforcement
    zh: 執行內地裁決所需文件
  s95:
    en: refuse Mainland award; grounds; resist PRC award; no proper notice; invalid agreement
    zh: 拒絕執行內地裁決; 理由; 不予執行; 未獲通知; 仲裁協議無效
  s98A:
    en: enforce Macao award; Macau arbitration
    zh: 執行澳門仲裁裁決
  s98B:
    en: unpaid balance of Macao award; partly enforced
    zh: 澳門裁決未履行部分; 餘額
  s98C:
    en: documents for Macao award enforcement
    zh: 執行澳門裁決所需文件
  s98D:
    en: refuse Macao award; grounds
    zh: 拒絕執行澳門裁決; 理由
  s98E:
    en: is third party funding allowed; purpose
    zh: 第三者資助仲裁是否容許; 目的
  s98F:
    en: third party funding definitions; meaning of arbitration funding
    zh: 第三者資助釋義; 仲裁資助定義
  s98G:
    en: meaning of third party funding; funder paid on success
    zh: 第三者資助仲裁定義; 勝訴分成
  s98H:
    en: meaning of funding agreement; in writing
    zh: 資助協議定義; 書面
  s98I:
    en: meaning of funded party
    zh: 受資助方定義
  s98J:
    en: meaning of third party funder; who can fund
    zh: 出資第三者定義; 誰可資助
  s98K:
    en: funding not a crime; champerty and maintenance
    zh: 資助仲裁不屬罪行; 包攬訴訟助訟
  s98L:
    en: funding not a tort; champerty
    zh: 資助仲裁不屬侵權; 助訟
  s98N:
    en: funding overseas arbitration; Hong Kong services
    zh: 資助境外仲裁; 香港服務
  s98O:
    en: own lawyer cannot be funder
    zh: 代表律師不得出資
  s98P:
    en: code of practice for funders
    zh: 出資者實務守則
  s98Q:
    en: funder standards; capital adequacy; funding terms
    zh: 出資者標準; 資本充足; 資助條款
  s98S:
    en: funder breaches code; consequences
    zh: 出資者違反守則; 後果
  s98T:
    en: share case information with funder; confidentiality
    zh: 向出資者透露資料; 保密
  s98U:
    en: disclose third party funding; 15 days; funder's name
    zh: 披露第三者資助; 15日; 出資者名稱
  s98V:
    en: notify end of funding; 15 days
    zh: 通知資助終止; 15日
  s98W:
    en: failure to disclose funding; effect
    zh: 沒有披露資助; 後果
  s98Y:
    en: no win no fee in arbitration; outcome related fees allowed
    zh: 仲裁不成功不收費; 與結果有關收費架構
  s98ZA:
    en: ORFS definitions; meaning of financial benefit
    zh: 結果收費釋義; 財務利益定義
  s98ZB:
    en: meaning of ORFS agreement; types of success fee deal
    zh: 與結果有關收費協議定義; 風險代理
  s98ZC:
    en: conditional fee agreement; CFA; success fee
    zh: 按條件收費協議; 成功收費
  s98ZD:
    en: damages-based agreement; DBA; percentage of recovery
    zh: 按損害賠償收費協議; 律師分成
  s98ZE:
    en: hybrid damages-based agreement; discounted fee plus share
    zh: 混合式收費協議; 折扣收費加分成
  s98ZF:
    en: success fees not a crime; champerty
    zh: 結果收費不屬罪行; 包攬訴訟
  s98ZK:
    en: is success fee agreement enforceable; conditions
    zh: 結果收費協議效力; 條件
  s98ZL:
    en: no success fee for personal injury claims
    zh: 人身傷害申索不得按結果收費
  s98ZQ:
    en: disclose success fee agreement; 15 days
    zh: 披露結果收費協議; 15日
  s98ZR:
    en: notify end of success fee agreement
    zh: 通知結果收費協議終止
  s98ZU:
    en: recover success fee from loser; insurance premium
    zh: 向敗方追討成功收費; 保費
  s99:
    en: opt in to Schedule 2; keep right of appeal; drafting clause
    zh: 選用附表2; 保留上訴權; 草擬條款
  s100:
    en: domestic arbitration clause; automatic opt-in; older contracts
    zh: 本地仲裁條款; 自動適用; 舊合約
  s101:
    en: construction subcontract arbitration; opt-in passes down chain; domestic arbitration
    zh: 建造分判合約仲裁; 供選用條文適用於分判; 本地仲裁
  s102:
    en: opt out of Schedule 2; exclude automatic opt-in
    zh: 排除附表2; 不自動適用
  s103:
    en: opt-in provisions prevail; conflict
    zh: 供選用條文優先; 抵觸
  s103D:
    en: arbitrate intellectual property dispute; design copyright; patent
    zh: 知識產權爭議仲裁; 設計版權; 專利
  s104:
    en: sue arbitrator or mediator; immunity; dishonesty
    zh: 控告仲裁員調解員; 豁免; 不誠實
  s105:
    en: appointing body immunity; institution liability
    zh: 委任機構豁免; 仲裁機構責任
  s107:
    en: court application about arbitration; High Court rules
    zh: 就仲裁向法院申請; 高等法院規則
  sch1:
    en: full text of UNCITRAL Model Law
    zh: 貿法委示範法全文
  sch2:
    en: opt-in provisions; domestic arbitration regime
    zh: 供選用條文; 本地仲裁制度
  sch2_s1:
    en: sole arbitrator by default; number not agreed
    zh: 獨任仲裁員; 未議定人數
  sch2_s2:
    en: consolidate arbitrations; main contract and subcontract heard together; multi-party; join related disputes; common question; concurrent hearings
    zh: 合併仲裁; 主合約分判一併審理; 多方爭議; 幾單仲裁一齊審; 共同問題; 同時聆訊
  sch2_s3:
    en: preliminary question of law; court ruling during arbitration
    zh: 初步法律問題; 仲裁期間由法院決定
  sch2_s4:
    en: challenge award for serious irregularity; arbitrator misconduct
    zh: 嚴重不當事件質疑裁決; 仲裁員失當
  sch2_s5:
    en: appeal award on point of law; arbitrator got law wrong; wrong interpretation of contract; appeal to court; facts not reopened
    zh: 就法律問題上訴裁決; 仲裁員法律錯誤; 合約解釋錯誤; 上訴法院; 不重審事實
  sch2_s6:
    en: leave to appeal award; obviously wrong
    zh: 裁決上訴許可; 明顯錯誤
  sch2_s7:
    en: conditions for appealing award; exhaust other recourse; further reasons; security
    zh: 裁決上訴附帶規定; 先用盡其他途徑; 補充理由; 保證
