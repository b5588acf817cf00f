chapter:
  en: Factories and Industrial Undertakings Ordinance; FIUO; industrial safety; site safety law; Labour Department
  zh: 工廠及工業經營條例; 工業安全; 地盤安全法例; 勞工處; 安全生產
provisions:
  s2:
    en: meaning of construction work; meaning of contractor; meaning of proprietor; meaning of industrial undertaking; meaning of notifiable workplace; is renovation or maintenance construction work
    zh: 建築工程定義; 承建商定義; 東主定義; 工業經營定義; 應呈報工場定義; 裝修維修算唔算建築工程
  s4:
    en: Labour Department inspector powers; enter site day or night; surprise inspection; demand registers; seize evidence; question workers; can labour officer walk in; interview staff; copy documents
    zh: 勞工處巡查; 職業安全主任權力; 入地盤突擊檢查; 索取紀錄; 檢取證物; 落口供; 勞工處有冇權入嚟; 日夜進入; 查問工人; 執法檢查
  s6:
    en: whistleblower protection; sacked for safety complaint; dismissal for giving evidence; retaliation; talking to Labour Department; fired for reporting unsafe site; witness in prosecution; threatened by boss
    zh: 舉報安全問題被炒; 作證後解僱; 向勞工處投訴; 報復歧視僱員; 保障舉報人; 報串被炒; 做證人; 威脅開除; 打擊報復
  s6A:
    en: general duties of proprietor; contractor's duty of care to workers; safe system of work; safe plant; training and supervision; maximum fine $10 million; jail for wilful breach; employer's overall safety obligation; safe access and environment; $3 million summary fine
    zh: 東主一般責任; 承建商確保工人安全健康; 安全工作系統; 提供訓練及監督; 最高罰款一千萬; 老闆坐監; 安全生產責任; 僱主要做啲乜保障工人; 機械物料安全; 安全進出及環境; 簡易程序罰300萬
  s6B:
    en: worker's general duties; take care of self and workmates; cooperate with employer on safety; worker fined $150,000; wilfully endangering others; labourer ignores safety rules; employee prosecuted; 6 months jail
    zh: 受僱人士一般責任; 工人安全責任; 顧及自己及工友; 與東主合作; 工人罰款; 故意危害他人; 工人唔守安全規則; 從業人員義務; 罰15萬; 監禁6個月
  s6BA:
    en: green card; mandatory basic safety training; employing worker without card; card validity 1 to 3 years; expired card one month grace; carry card at work; forgot card sign register; keep register 18 months; lost card replacement; fine for no green card; safety card renewal; can he work without induction certificate; refresher course
    zh: 平安卡; 平安咭; 綠卡; 強制性基本安全訓練; 請無卡工人; 有效期; 過期續證; 隨身攜帶證明書; 唔記得帶卡簽登記冊; 遺失補領; 冇平安卡罰款; 冇卡可唔可以開工; 入場安全培訓證; 重溫課程; 平安卡幾耐到期
  s6C:
    en: meaning of at work; course of employment; when safety duties apply; off duty
    zh: 工作時定義; 受僱期間; 當值; 收工後是否適用
  s7:
    en: power to make safety regulations; Commissioner exempts an undertaking; order special precautions; scope of regulations
    zh: 處長訂立規例權力; 豁免工業經營; 命令採取特別預防措施; 規例範圍
  s7A:
    en: legal status of code of practice; is the CoP mandatory; breach of safety code as evidence; approved code; Labour Department codes; guidance versus law; must I follow code; used in prosecution
    zh: 工作守則法律地位; 唔跟守則是否犯法; 認可守則; 守則作呈堂證據; 勞工處守則; 守則有冇強制性; 指引同法例分別; 違反守則本身不屬罪行
  s9:
    en: notify new factory or workshop; notifiable workplace; before starting operation; change of location or name; change of management 21 days; register workshop with Labour Department; opening a yard; moving premises
    zh: 呈報工場; 開設工廠通知勞工處; 投產前申報; 搬廠改名; 更換負責人21天; 開工場使唔使申報; 加工場登記; 更改工序
  s9A:
    en: prohibition notice; unsuitable factory or quarry; ban on industrial process; cancel notice; appeal in 28 days; factory shut down; lift the ban; Administrative Appeals Board
    zh: 禁止通知書; 工場不適合使用; 禁止工序; 取消通知; 28天內上訴; 勞工處封廠; 禁止使用工場; 糾正後解除
  s10:
    en: penalty for ignoring prohibition notice; failure to notify workplace; obstructing inspector; false information to officer; fine and imprisonment; $400,000 and 6 months; refusing to cooperate; withholding information
    zh: 違反禁止通知書罰則; 沒有呈報工場; 阻礙勞工處人員; 虛假資料; 罰款監禁; 40萬及6個月; 唔合作; 隱瞞資料
  s12:
    en: continuing offence; daily fine $10,000; breach carries on; extra penalty per day
    zh: 持續罪行; 每日罰款一萬; 繼續違例; 按日計罰
  s13:
    en: proprietor liable for others' offences; vicarious liability; boss did not know; no defence of ignorance; company charged for worker's act; strict liability; offender not convicted
    zh: 東主法律責任; 下屬違例老闆負責; 不知情不是抗辯; 轉承責任; 工人犯錯公司被告; 嚴格責任; 老闆話唔知
  s14:
    en: director personal liability for site safety; manager prosecuted; partner; consent connivance or neglect; company convicted; can director go to jail; project manager charged; company secretary
    zh: 董事個人刑責; 經理被檢控; 合夥人責任; 同意縱容疏忽; 公司被定罪; 董事會唔會坐監; 項目經理負責; 公司負責人追責
  s15:
    en: service of summons; summons left at site; proprietor not named; summons on worker
    zh: 送達傳票; 傳票留在地盤; 毋須寫東主姓名; 工人收告票
  s16:
    en: presumption of age; child or young person; underage worker prosecution; presumed employed
    zh: 年齡推定; 兒童青年; 童工檢控; 推定受僱
  s17:
    en: who prosecutes; Labour Department prosecution; Commissioner's consent; magistrate; no double prosecution
    zh: 由誰檢控; 勞工處提出檢控; 處長書面同意; 裁判官; 不得重複檢控
  s17A:
    en: time limit to prosecute; 9 months; summons deadline after accident; time bar; how long can Labour Department wait to charge; limitation; from discovery
    zh: 檢控時限; 9個月; 意外後幾耐可以告; 追訴期; 過咗幾耐唔可以告; 起訴時效; 由犯罪或發現日起計
  s18:
    en: burden of proof; reasonably practicable; accused must prove; all reasonable steps defence; who must prove; not practicable defence; onus
    zh: 舉證責任; 合理地切實可行; 被告證明; 已採取合理步驟抗辯; 邊個要證明; 做唔到點抗辯; 不切實可行
  s19:
    en: civil claim for breach of general duties; breach of statutory duty; right to sue; damages
    zh: 民事法律責任; 違反一般責任能否索償; 違反法定責任; 民事訴訟權
  s20:
    en: turnover disclosure after conviction; profits tax return; audited accounts; sentencing on indictment
    zh: 定罪後提交財務資料; 營業額; 利得稅報稅表; 經審計帳目
  s21:
    en: how fine is set; fine based on turnover; company size; sentencing factors; bigger company bigger fine; revenue; scale of operation
    zh: 如何釐定罰款; 按營業額量刑; 公司規模; 法庭考慮財務資料; 大公司罰多啲; 生意額; 罰款點計
  sch3:
    en: structures that count as construction work; specified structures and works; buildings roads bridges tunnels; drainage and utilities
    zh: 指明構築物及工程; 建築工程範圍; 樓宇道路橋樑隧道; 渠務及公用設施
  sch4:
    en: who needs a green card; trades needing basic safety training; construction workers; container handling
    zh: 邊個要平安卡; 須受安全訓練行業; 建築工人; 貨櫃處理
  sch5:
    en: nine months from discovery; prosecution for failure to notify; unreported construction or asbestos work; compressed air notice
    zh: 發現後9個月內檢控; 漏報開工; 石棉工程沒有通知; 壓縮空氣工程通知
